import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/shell/create-app';
import { createBrowserPlatform } from './stand-ins/browser-platform';
import { createBrowserDatabaseOpener } from './stand-ins/database';
import { suppressClickAfterDrag } from './stand-ins/mouse-as-touch';

suppressClickAfterDrag();
createBrowserPlatform(new URLSearchParams(location.search)).then((platform) =>
  registerRootComponent(createApp({ platform, openSqlConnection: createBrowserDatabaseOpener() })),
);

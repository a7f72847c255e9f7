import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/shell/create-app';
import { createBrowserPlatform } from './stand-ins/browser-platform';
import { createBrowserDatabaseOpener } from './stand-ins/database';

createBrowserPlatform(new URLSearchParams(location.search)).then((platform) =>
  registerRootComponent(createApp({ platform, openSqlConnection: createBrowserDatabaseOpener() })),
);

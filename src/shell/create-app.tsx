import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { toAppError } from '../core/errors';
import type { PlatformPorts } from '../core/ports/platform';
import type { SqlConnection } from '../core/ports/sql';
import { createServices, type Services } from '../library/services';
import { openDatabase } from '../store/database';
import { ScreenSizeProvider } from '../ui/screen/screen-size';
import { Launcher } from './launcher';

export interface AppDependencies {
  platform: PlatformPorts;
  openSqlConnection: () => Promise<SqlConnection>;
  /** Mounted once at the root, for ports that need views of their own, such as the line measurer. */
  PlatformHost?: ComponentType;
}

/** Returns the root component of the app, running on the given ports. */
export function createApp({ platform, openSqlConnection, PlatformHost }: AppDependencies): ComponentType {
  let launch: Promise<Services> | null = null;

  async function startServices(): Promise<Services> {
    try {
      return await createServices(platform, await openDatabase(await openSqlConnection()));
    } catch (error) {
      launch = null;
      throw toAppError(error, 'database-unavailable');
    }
  }

  // Android remounts the root when it recreates the activity. The services, and read-aloud, outlive that.
  const getServices = () => (launch ??= startServices());

  return function App() {
    return (
      <GestureHandlerRootView>
        {PlatformHost && <PlatformHost />}
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ScreenSizeProvider>
            <Launcher deviceSettings={platform.deviceSettings} getServices={getServices} />
          </ScreenSizeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

import { useState } from 'react';

import { createEmitter } from '../core/async/emitter';
import type { DeviceSettings } from '../core/ports/device';
import { resolveUiLanguage } from '../core/preferences';
import type { Services } from '../library/services';
import { ServicesContext } from '../library/services-context';
import { useAsyncValue } from '../ui/hooks/use-async-value';
import { ErrorScreen } from '../ui/screen/error-screen';
import { LoadingView } from '../ui/screen/loading-view';
import { Screen } from '../ui/screen/screen';
import { commonStrings } from '../ui/strings/common';
import { LanguageContext } from '../ui/strings/language-context';
import { ThemeContext } from '../ui/theme/theme-context';
import { AppRoot } from './app-root';

interface LauncherProps {
  deviceSettings: DeviceSettings;
  getServices: () => Promise<Services>;
}

/** Shows the app once its database is open, or the reason why it is not. */
export function Launcher({ deviceSettings, getServices }: LauncherProps) {
  const [retryRequested] = useState(() => createEmitter());
  const { value: services, error } = useAsyncValue(getServices, retryRequested.subscribe);

  if (services) {
    return (
      <ServicesContext value={services}>
        <AppRoot />
      </ServicesContext>
    );
  }

  const language = resolveUiLanguage('system', deviceSettings.getLanguages());
  return (
    <LanguageContext value={language}>
      <ThemeContext value={deviceSettings.prefersDarkTheme() ? 'dark' : 'white'}>
        {error ? (
          <ErrorScreen
            title={commonStrings[language].appFailed}
            error={error}
            onRetry={retryRequested.emit}
          />
        ) : (
          <Screen>
            <LoadingView />
          </Screen>
        )}
      </ThemeContext>
    </LanguageContext>
  );
}

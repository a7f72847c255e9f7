import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import { resolveUiLanguage } from '../core/preferences';
import { selectReaderPrefs } from '../library/preferences-service';
import { usePreferences, useServices } from '../library/services-context';
import { OverlayQueueProvider } from '../ui/overlays/overlay-queue';
import { createToastStore, ToastContext } from '../ui/overlays/toast-context';
import { ToastHost } from '../ui/overlays/toast-host';
import { LanguageContext } from '../ui/strings/language-context';
import { PALETTES, type Palette } from '../ui/theme/palettes';
import { ThemeContext } from '../ui/theme/theme-context';
import { BackgroundTasks } from './background-tasks';
import { RootStack } from './root-stack';

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function AppRoot() {
  const { deviceSettings } = useServices().platform;
  const [toastStore] = useState(createToastStore);
  // The theme follows the book in front, so that its own theme also reaches toasts and the status bar.
  const [frontBookId, setFrontBookId] = useState<string | null>(null);
  const themeName = usePreferences((preferences) => selectReaderPrefs(preferences, frontBookId).theme);
  const languageSetting = usePreferences((preferences) => preferences.app.uiLanguage);
  const palette = PALETTES[themeName];
  // In the source of both packages, the style is the colour of the bar's icons.
  const systemIconStyle = palette.isDark ? 'light' : 'dark';
  const navigationTheme = useMemo(() => createNavigationTheme(palette), [palette]);

  return (
    <LanguageContext value={resolveUiLanguage(languageSetting, deviceSettings.getLanguages())}>
      <ThemeContext value={themeName}>
        <ToastContext value={toastStore}>
          <StatusBar style={systemIconStyle} />
          <NavigationBar style={systemIconStyle} />
          <NavigationContainer
            theme={navigationTheme}
            documentTitle={DOCUMENT_TITLE_OPTIONS}
            onStateChange={(state) => setFrontBookId(getFrontBookId(state))}
          >
            <OverlayQueueProvider>
              <RootStack />
            </OverlayQueueProvider>
          </NavigationContainer>
          <BackgroundTasks />
          <ToastHost />
        </ToastContext>
      </ThemeContext>
    </LanguageContext>
  );
}

function getFrontBookId(state: NavigationState | undefined): string | null {
  const params = state?.routes[state.index]?.params;
  return params && 'bookId' in params ? String(params.bookId) : null;
}

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page, primary: palette.accent } };
}

import type { ScreenProps } from '../../ui/routes';

export function SettingsScreen(_props: ScreenProps<'Settings'>) {
  return null;
}

import type { ScreenProps } from '../../../ui/routes';

export function SearchScreen(_props: ScreenProps<'Search'>) {
  return null;
}

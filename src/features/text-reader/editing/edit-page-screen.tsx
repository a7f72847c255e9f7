import type { ScreenProps } from '../../../ui/routes';

export function EditPageScreen(_props: ScreenProps<'EditPage'>) {
  return null;
}

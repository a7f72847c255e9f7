import type { ScreenProps } from '../../../ui/routes';

export function EditListScreen(_props: ScreenProps<'EditList'>) {
  return null;
}

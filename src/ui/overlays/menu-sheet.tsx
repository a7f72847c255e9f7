import { ScrollView, StyleSheet } from 'react-native';

import type { IconGlyph } from '../controls/icon';
import { ListRow } from '../controls/list-row';
import { SPACING } from '../theme/tokens';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  /** Runs after the sheet has closed, so it may open another overlay or a system sheet. */
  onPress: () => void;
  description?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  /** Makes the item one option of a single choice. */
  isChecked?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {(close) => (
        <ScrollView contentContainerStyle={styles.content}>
          {items.map(({ onPress, isDestructive, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              role={rowProps.isChecked === undefined ? 'button' : 'radio'}
              color={isDestructive ? 'danger' : 'text'}
              onPress={() => close(onPress)}
            />
          ))}
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.md } });

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { READING_STATUSES, type BookFilter } from '../../../store/queries/book-list';
import type { Shelf } from '../../../store/schema/books';
import { AppText } from '../../../ui/controls/app-text';
import { Icon, type IconGlyph } from '../../../ui/controls/icon';
import { MenuSheet } from '../../../ui/overlays/menu-sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { useTheme } from '../../../ui/theme/theme-context';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

interface FilterBarProps {
  filter: BookFilter;
  shelves: readonly Shelf[];
  onChange: (filter: BookFilter) => void;
}

/** Filters by shelf and by reading status. Pressing the chosen status again clears it. */
export function FilterBar({ filter, shelves, onChange }: FilterBarProps) {
  const strings = useStrings(libraryStrings);
  const [isShelfMenuOpen, setIsShelfMenuOpen] = useState(false);
  const currentShelf = shelves.find((shelf) => shelf.id === filter.shelfId);
  return (
    <View role="group" aria-label={strings.filters}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {shelves.length > 0 && (
          <Chip
            role="button"
            icon={ChevronDown}
            label={currentShelf?.name ?? strings.shelves}
            isActive={currentShelf !== undefined}
            onPress={() => setIsShelfMenuOpen(true)}
          />
        )}
        {READING_STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={strings.statuses[status]}
            isActive={status === filter.status}
            onPress={() => onChange({ ...filter, status: status === filter.status ? null : status })}
          />
        ))}
      </ScrollView>
      {isShelfMenuOpen && (
        <MenuSheet
          title={strings.shelves}
          items={[{ id: null, name: strings.allBooks }, ...shelves].map(({ id, name }) => ({
            label: name,
            isChecked: id === filter.shelfId,
            onPress: () => onChange({ ...filter, shelfId: id }),
          }))}
          onClose={() => setIsShelfMenuOpen(false)}
        />
      )}
    </View>
  );
}

interface ChipProps {
  role: 'button' | 'checkbox';
  label: string;
  isActive: boolean;
  onPress: () => void;
  icon?: IconGlyph;
}

function Chip({ role, label, isActive, onPress, icon }: ChipProps) {
  const theme = useTheme();
  const color = isActive ? 'onAccent' : 'text';
  const colors = isActive
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { borderColor: theme.border };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' ? isActive : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, colors]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon glyph={icon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { maxWidth: 180 },
  pressed: { opacity: PRESSED_OPACITY },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { EditBatch } from '../../../store/queries/page-edits';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/controls/list-row';
import { commonStrings } from '../../../ui/strings/common';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { useUndoBatch } from './use-undo-batch';

interface BatchRowProps {
  batch: EditBatch;
  isExpanded: boolean;
  onToggle: () => void;
}

/** One replace-all. Pressing it lists its edits. */
export function BatchRow({ batch, isExpanded, onToggle }: BatchRowProps) {
  const theme = useTheme();
  const strings = useStrings(editingStrings);
  const common = useStrings(commonStrings);
  const undoBatch = useUndoBatch();
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <View style={styles.summary}>
        <ListRow
          icon={isExpanded ? ChevronDown : ChevronRight}
          label={strings.describeChange(batch.query, batch.replacement)}
          description={strings.editCount(batch.editCount)}
          onPress={onToggle}
        />
      </View>
      <Button variant="plain" label={common.undo} onPress={() => undoBatch(batch.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  summary: { flex: 1 },
});

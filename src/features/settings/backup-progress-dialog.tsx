import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/controls/app-text';
import { ProgressBar } from '../../ui/controls/progress-bar';
import { Dialog } from '../../ui/overlays/dialog';
import { backupStrings } from '../../ui/strings/backup';
import { useStrings } from '../../ui/strings/language-context';
import { SPACING } from '../../ui/theme/tokens';
import type { BackupProgress } from './use-backup-task';

/** Modal, so that no book is opened or deleted while the library is being copied. */
export function BackupProgressDialog({ progress }: { progress: BackupProgress }) {
  const { title, phase, percent, cancelTask } = progress;
  const phaseLabel = useStrings(backupStrings).phases[phase];
  return (
    <Dialog title={title} actions={[]} ignoresBackdropPress onClose={cancelTask}>
      <View style={styles.status}>
        <AppText variant="label" color="muted" style={styles.phase}>
          {phaseLabel}
        </AppText>
        <AppText variant="label" color="muted">
          {percent}%
        </AppText>
      </View>
      <ProgressBar fraction={percent / 100} label={phaseLabel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: SPACING.sm },
  phase: { flex: 1 },
});

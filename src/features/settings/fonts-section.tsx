import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedFont } from '../../library/fonts/font-service';
import { useServices } from '../../library/services-context';
import { AppText } from '../../ui/controls/app-text';
import { IconButton } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/controls/list-row';
import { SectionHeading } from '../../ui/controls/section-heading';
import { useAsyncValue } from '../../ui/hooks/use-async-value';
import { Dialog } from '../../ui/overlays/dialog';
import { useToast } from '../../ui/overlays/toast-context';
import { useFontLoading } from '../../ui/settings/use-font-loading';
import { commonStrings } from '../../ui/strings/common';
import { fontStrings } from '../../ui/strings/fonts';
import { useStrings } from '../../ui/strings/language-context';
import { SPACING } from '../../ui/theme/tokens';

export function FontsSection() {
  const { fonts } = useServices();
  const strings = useStrings(fontStrings);
  const { delete: deleteLabel } = useStrings(commonStrings);
  const { showError } = useToast();
  const [fontToDelete, setFontToDelete] = useState<ImportedFont | null>(null);
  const { loadFont, isLoadingFont } = useFontLoading(() => fonts.pickFont());
  const listImportedFonts = useCallback(() => fonts.listImportedFonts(), [fonts]);
  const { value: importedFonts = [], error } = useAsyncValue(listImportedFonts, fonts.fontsChanged.subscribe);
  if (error) throw error;

  return (
    <>
      <SectionHeading title={strings.importedFonts} />
      {importedFonts.map((font) => (
        <FontRow key={font.id} font={font} onDelete={() => setFontToDelete(font)} />
      ))}
      <ListRow
        icon={Plus}
        label={strings.loadFont}
        description={strings.loadFontHint}
        isDisabled={isLoadingFont}
        onPress={loadFont}
      />
      {fontToDelete && (
        <Dialog
          title={strings.deleteTitle(fontToDelete.name)}
          message={strings.deleteMessage}
          actions={[
            {
              label: deleteLabel,
              variant: 'danger',
              onPress: () => fonts.deleteFont(fontToDelete.id).catch(showError),
            },
          ]}
          onClose={() => setFontToDelete(null)}
        />
      )}
    </>
  );
}

function FontRow({ font, onDelete }: { font: ImportedFont; onDelete: () => void }) {
  const strings = useStrings(fontStrings);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText numberOfLines={2} style={{ fontFamily: font.family ?? undefined }}>
          {font.name}
        </AppText>
        {font.family === null && (
          <AppText variant="label" color="danger">
            {strings.unavailable}
          </AppText>
        )}
      </View>
      <IconButton icon={Trash} color="muted" label={strings.deleteFont(font.name)} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.xs, paddingLeft: SPACING.lg, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});

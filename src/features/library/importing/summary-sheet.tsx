import { use } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { UiLanguage } from '../../../core/preferences';
import type { ImportReport } from '../../../library/importing/import-report';
import { AppText } from '../../../ui/controls/app-text';
import { SectionHeading } from '../../../ui/controls/section-heading';
import { Sheet } from '../../../ui/overlays/sheet';
import { describeError } from '../../../ui/strings/errors';
import { importStrings } from '../../../ui/strings/importing';
import { LanguageContext } from '../../../ui/strings/language-context';
import { SPACING } from '../../../ui/theme/tokens';
import { describeStop } from './import-messages';

/** What needs the user's attention comes first. */
const STATUS_ORDER = ['refused', 'declined', 'duplicate', 'updated', 'repaired', 'added'] as const;

interface SummaryRow {
  name: string;
  reason?: string;
}

export function SummarySheet({ report, onClose }: { report: ImportReport; onClose: () => void }) {
  const language = use(LanguageContext);
  const stopMessage = describeStop(report, language).join(' ');
  return (
    <Sheet title={importStrings[language].summaryTitle} onClose={onClose}>
      {stopMessage !== '' && <AppText style={styles.row}>{stopMessage}</AppText>}
      <SectionList
        tabIndex={0}
        sections={listSections(report, language)}
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        renderItem={({ item }) => (
          <View accessible style={styles.row}>
            <AppText numberOfLines={2}>{item.name}</AppText>
            {item.reason !== undefined && (
              <AppText variant="label" color="danger">
                {item.reason}
              </AppText>
            )}
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

function listSections({ outcomes, extraFileNames }: ImportReport, language: UiLanguage) {
  const strings = importStrings[language];
  const groups = STATUS_ORDER.map((status) => ({
    label: strings.statuses[status],
    data: outcomes
      .filter((outcome) => outcome.status === status)
      .map((outcome): SummaryRow =>
        outcome.status === 'refused'
          ? { name: outcome.fileName, reason: describeError(outcome.error, language) }
          : { name: outcome.book.title },
      ),
  }));
  groups.push({ label: strings.extraFiles, data: extraFileNames.map((name) => ({ name })) });
  return groups
    .filter(({ data }) => data.length > 0)
    .map(({ label, data }) => ({ title: strings.statusCount(label, data.length), data }));
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});

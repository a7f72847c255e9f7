import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { canCorrectParticles } from '../../../core/text/editing/replacement-preview';
import { cleanQuery, MAX_QUERY_LENGTH } from '../../../core/text/search/search-pattern';
import type { SearchResults } from '../../../core/text/search/search-results';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { ProgressBar } from '../../../ui/controls/progress-bar';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { TextField } from '../../../ui/controls/text-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { commonStrings } from '../../../ui/strings/common';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { searchStrings } from '../../../ui/strings/search';
import { SPACING } from '../../../ui/theme/tokens';
import { FailureNotice } from './failure-notice';
import { ReplacePreview } from './replace-preview';
import { useReplaceScope } from './use-replace-scope';
import { useReplaceTask } from './use-replace-task';
import { useUndoBatch } from './use-undo-batch';

/** A finished search. */
export interface ReplaceTarget {
  query: string;
  results: SearchResults;
}

export function ReplaceSheet({ query, results, onClose }: ReplaceTarget & { onClose: () => void }) {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const { showToast } = useToast();
  const undoBatch = useUndoBatch();
  const [typedText, setTypedText] = useState('');
  const [correctsParticles, setCorrectsParticles] = useState(true);
  const [matchesWholeWords, setMatchesWholeWords] = useState(true);
  const replacement = cleanQuery(typedText);
  const rule = { query, replacement, correctsParticles };

  const { scope, canMatchWholeWords, error: scopeError } = useReplaceScope(results, query, matchesWholeWords);
  const samples = scope?.samples;
  const replacedResults = scope?.results ?? results;
  const { matchCount } = replacedResults;

  const task = useReplaceTask(replacedResults, (batchId) => {
    onClose();
    const action = { label: common.undo, onPress: () => undoBatch(batchId) };
    showToast({ kind: 'success', title: strings.replaced(matchCount), action });
  });
  const error = scopeError ?? task.error;

  return (
    <Sheet title={strings.replaceAll} heightFraction={0.9} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.form}>
          <AppText variant="label" color="muted" numberOfLines={3}>
            {strings.replaceSummary(query, matchCount)}
          </AppText>
          <TextField
            label={strings.replaceWith}
            autoFocus
            enterKeyHint="done"
            maxLength={MAX_QUERY_LENGTH}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
        {error && <FailureNotice summary={strings.replaceFailed} error={error} />}
        {canMatchWholeWords && (
          <SwitchRow
            label={strings.wholeWords}
            description={strings.wholeWordsHint}
            value={matchesWholeWords}
            onChange={setMatchesWholeWords}
          />
        )}
        {samples && canCorrectParticles(samples, query, replacement) && (
          <SwitchRow
            label={strings.correctParticles}
            description={strings.correctParticlesHint}
            value={correctsParticles}
            onChange={setCorrectsParticles}
          />
        )}
        {samples && <ReplacePreview samples={samples} {...rule} />}
      </ScrollView>
      <View style={styles.footer}>
        {task.progress === null ? (
          <Button
            variant={replacement === '' ? 'secondary' : 'primary'}
            label={
              replacement === '' ? strings.deleteMatches(matchCount) : strings.replaceMatches(matchCount)
            }
            isDisabled={!samples}
            onPress={() => task.startTask(rule)}
          />
        ) : (
          <ReplaceProgress fraction={task.progress} onCancel={task.cancelTask} />
        )}
      </View>
    </Sheet>
  );
}

function ReplaceProgress({ fraction, onCancel }: { fraction: number; onCancel: () => void }) {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  return (
    <View style={styles.progressRow}>
      <View style={styles.progress}>
        <AppText variant="label">{strings.replacing(formatPercent(fraction))}</AppText>
        <ProgressBar fraction={fraction} />
      </View>
      <Button variant="secondary" label={common.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});

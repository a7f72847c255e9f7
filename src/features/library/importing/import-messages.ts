import type { UiLanguage } from '../../../core/preferences';
import type { ImportProgress } from '../../../library/importing/import-listener';
import type { ImportOutcome, ImportReport, RefusedFile } from '../../../library/importing/import-report';
import type { ToastContent } from '../../../ui/overlays/toast-context';
import { describeError } from '../../../ui/strings/errors';
import { formatPercent } from '../../../ui/strings/format';
import { importStrings } from '../../../ui/strings/importing';

const MAX_REFUSALS_IN_TOAST = 3;
/** An import of this many files may end while the user looks away. */
const LONG_IMPORT_FILE_COUNT = 10;

/** The last refusal stays in the progress toasts, so that the next file's toast does not hide it. */
export function describeProgress(progress: ImportProgress, language: UiLanguage): ToastContent {
  const strings = importStrings[language];
  const { fileName, fraction, finishedFileCount, fileCount, lastRefusal } = progress;
  const percent = formatPercent(fraction);
  const status =
    fileCount > 1 ? `${strings.fileNumber(finishedFileCount + 1, fileCount)} · ${percent}` : percent;
  return {
    kind: 'progress',
    title: strings.importing(fileName),
    message: lastRefusal ? `${status}\n${describeRefusal(lastRefusal, language)}` : status,
    fraction: (finishedFileCount + fraction) / fileCount,
  };
}

/** Whether the refusals of `report` need the summary sheet, which stays until it is closed. */
export function needsSummarySheet({ outcomes }: ImportReport): boolean {
  const refusalCount = countOutcomes(outcomes, 'refused');
  return (
    refusalCount > MAX_REFUSALS_IN_TOAST || (refusalCount > 0 && outcomes.length >= LONG_IMPORT_FILE_COUNT)
  );
}

/** Returns the outcome of an import that consisted of one file. */
export function getOnlyOutcome({ outcomes, remainingFileCount }: ImportReport): ImportOutcome | undefined {
  return outcomes.length === 1 && remainingFileCount === 0 ? outcomes[0] : undefined;
}

export function describeReport(report: ImportReport, language: UiLanguage): ToastContent {
  const strings = importStrings[language];
  const { outcomes, stopReason } = report;
  const onlyOutcome = getOnlyOutcome(report);
  if (onlyOutcome) return describeOutcome(onlyOutcome, language);

  const addedCount = countOutcomes(outcomes, 'added');
  const title = strings.importedCount(addedCount);
  if (outcomes.length === 0 && stopReason === null)
    return { kind: 'info', title, message: strings.nothingFound };
  if (addedCount === outcomes.length && stopReason === null) return { kind: 'success', title };

  const refusals = outcomes.filter((outcome) => outcome.status === 'refused');
  const countLines = (['updated', 'repaired', 'duplicate', 'declined'] as const).flatMap((status) => {
    const count = countOutcomes(outcomes, status);
    return count === 0 ? [] : strings.statusCount(strings.statuses[status], count);
  });
  const refusalLines = refusals.map((refusal) => describeRefusal(refusal, language));
  const message = [...countLines, ...refusalLines, ...describeStop(report, language)].join('\n');
  return refusals.length === 0
    ? { kind: 'info', title, message }
    : { kind: 'error', title: strings.partlyImported(addedCount, refusals.length), message };
}

/** Returns the sentences that say why an import ended early; none if it did not. */
export function describeStop(
  { stopReason, remainingFileCount }: ImportReport,
  language: UiLanguage,
): string[] {
  const strings = importStrings[language];
  return [
    ...(stopReason === 'cancelled' ? [strings.cancelled] : []),
    ...(remainingFileCount > 0 ? [strings.remainingFiles(remainingFileCount)] : []),
  ];
}

function describeOutcome(outcome: ImportOutcome, language: UiLanguage): ToastContent {
  const strings = importStrings[language];
  if (outcome.status === 'refused') {
    return {
      kind: 'error',
      title: strings.refusedFile(outcome.fileName),
      message: describeError(outcome.error, language),
    };
  }
  const isUnchanged = outcome.status === 'duplicate' || outcome.status === 'declined';
  return {
    kind: isUnchanged ? 'info' : 'success',
    title: strings.statuses[outcome.status],
    message: outcome.book.title,
  };
}

function describeRefusal({ fileName, error }: RefusedFile, language: UiLanguage): string {
  return `${fileName}: ${describeError(error, language)}`;
}

function countOutcomes(outcomes: readonly ImportOutcome[], status: ImportOutcome['status']): number {
  return outcomes.filter((outcome) => outcome.status === status).length;
}

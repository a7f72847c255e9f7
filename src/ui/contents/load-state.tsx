import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use } from 'react';

import type { AppError } from '../../core/errors';
import { EmptyState } from '../screen/empty-state';
import { LoadingView } from '../screen/loading-view';
import { contentsStrings } from '../strings/contents';
import { describeError } from '../strings/errors';
import { LanguageContext, useStrings } from '../strings/language-context';

/** Stands in for a list that is still loading, or that failed to load with `error`. */
export function LoadState({ error }: { error: AppError | undefined }) {
  const strings = useStrings(contentsStrings);
  const language = use(LanguageContext);
  if (!error) return <LoadingView />;
  return (
    <EmptyState icon={CircleAlert} title={strings.loadFailed} message={describeError(error, language)} />
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use } from 'react';

import { Button } from '../controls/button';
import { commonStrings } from '../strings/common';
import { describeError } from '../strings/errors';
import { LanguageContext, useStrings } from '../strings/language-context';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface ErrorScreenProps {
  title: string;
  error: unknown;
  onBack?: () => void;
  onRetry?: () => void;
}

export function ErrorScreen({ title, error, onBack, onRetry }: ErrorScreenProps) {
  const strings = useStrings(commonStrings);
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={title} message={describeError(error, use(LanguageContext))}>
        {onBack && <Button variant="secondary" label={strings.back} onPress={onBack} />}
        {onRetry && <Button label={strings.retry} onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}

import { memo, useCallback } from 'react';

import type { SearchResults } from '../../../core/text/search/search-results';
import { AppText } from '../../../ui/controls/app-text';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useTheme } from '../../../ui/theme/theme-context';
import { ExcerptRow, PendingExcerptRow } from './excerpt-row';

interface ResultRowProps {
  results: SearchResults;
  index: number;
  isSelected: boolean;
  onPress: (index: number) => void;
}

export const ResultRow = memo(function ResultRow({ results, index, isSelected, onPress }: ResultRowProps) {
  const theme = useTheme();
  const { value: match, error } = useAsyncValue(
    useCallback(() => results.loadMatch(index), [results, index]),
  );
  // A recycled row has its previous match until the new one has loaded.
  if (match?.index !== index) return <PendingExcerptRow error={error} />;

  const { before, text, after } = match.excerpt;
  return (
    <ExcerptRow
      testID="search-result"
      sourceOffset={match.sourceOffset}
      progress={match.progress}
      isSelected={isSelected}
      onPress={() => onPress(index)}
    >
      <AppText numberOfLines={4}>
        {before}
        <AppText isBold style={{ backgroundColor: theme.highlight }}>
          {text}
        </AppText>
        {after}
      </AppText>
    </ExcerptRow>
  );
});

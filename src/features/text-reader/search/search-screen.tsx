import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { use, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_QUERY_LENGTH } from '../../../core/text/search/search-pattern';
import { Button } from '../../../ui/controls/button';
import { TextField } from '../../../ui/controls/text-field';
import { useToast } from '../../../ui/overlays/toast-context';
import type { ScreenProps } from '../../../ui/routes';
import { EmptyState } from '../../../ui/screen/empty-state';
import { Screen } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { commonStrings } from '../../../ui/strings/common';
import { describeError } from '../../../ui/strings/errors';
import { LanguageContext, useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { searchStrings } from '../../../ui/strings/search';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/tokens';
import { ReplaceSheet, type ReplaceTarget } from '../editing/replace-sheet';
import { SessionProvider } from '../session/session-provider';
import { ResultList } from './result-list';
import { SearchStatus } from './search-status';
import { useBookSearch, useSearchRefresh } from './use-book-search';

export function SearchScreen(props: ScreenProps<'Search'>) {
  return (
    <SessionProvider bookId={props.route.params.bookId}>
      <SearchForm {...props} />
    </SessionProvider>
  );
}

function SearchForm({ navigation, route }: ScreenProps<'Search'>) {
  const strings = useStrings(searchStrings);
  const reader = useStrings(readerStrings);
  const { showError } = useToast();
  const search = useBookSearch();
  const [initialQuery] = useState(search.store.getState().query);
  const [query, setQuery] = useState(initialQuery);
  const [replaceTarget, setReplaceTarget] = useState<ReplaceTarget | null>(null);
  // A change of the text, such as an undo from a toast, discards the results and so closes the sheet.
  const isTargetCurrent = useStore(search.store, (state) => state.results === replaceTarget?.results);
  useSearchRefresh(search);

  function changeQuery(text: string) {
    setQuery(text);
    if (text === '') void search.startSearch('');
  }

  async function openMatch(index: number) {
    Keyboard.dismiss();
    await search.showMatch(index);
    navigation.popTo('TextReader', route.params);
  }

  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader onBack={navigation.goBack}>
          <View style={styles.field}>
            <TextField
              label={reader.search}
              placeholder={strings.placeholder}
              icon={Search}
              autoFocus={initialQuery === ''}
              enterKeyHint="search"
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={changeQuery}
              onSubmitEditing={(event) => search.startSearch(event.nativeEvent.text)}
            />
          </View>
        </ScreenHeader>
        <SearchStatus onReplace={setReplaceTarget} />
        <SearchBody onOpenMatch={(index) => openMatch(index).catch(showError)} />
      </View>
      {replaceTarget && isTargetCurrent && (
        <ReplaceSheet {...replaceTarget} onClose={() => setReplaceTarget(null)} />
      )}
    </Screen>
  );
}

function SearchBody({ onOpenMatch }: { onOpenMatch: (index: number) => void }) {
  const language = use(LanguageContext);
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const search = useBookSearch();
  const { status, query, results, matchCount, error } = useStore(search.store);

  if (error) {
    return (
      <EmptyState icon={CircleAlert} title={strings.searchFailed} message={describeError(error, language)}>
        <Button label={common.retry} onPress={() => search.startSearch(query)} />
      </EmptyState>
    );
  }
  if (results && matchCount > 0) {
    return <ResultList results={results} matchCount={matchCount} onOpenMatch={onOpenMatch} />;
  }
  if (status === 'done') {
    return <EmptyState icon={SearchX} title={strings.noMatchesTitle} message={strings.noMatchesMessage} />;
  }
  return (
    status === 'idle' && <EmptyState icon={Search} title={strings.idleTitle} message={strings.idleMessage} />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  field: { flex: 1, marginRight: SPACING.md },
});

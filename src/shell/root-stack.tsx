import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useState } from 'react';

import { ComicReaderScreen } from '../features/comic-reader/comic-reader-screen';
import { ImportHost } from '../features/library/importing/import-host';
import { LibraryScreen } from '../features/library/library-screen';
import { NextVolumeOffer } from '../features/library/next-volume-offer';
import { SettingsScreen } from '../features/settings/settings-screen';
import { EditListScreen } from '../features/text-reader/editing/edit-list-screen';
import { EditPageScreen } from '../features/text-reader/editing/edit-page-screen';
import { ExportFlow } from '../features/text-reader/editing/export-flow';
import { MiniPlayer } from '../features/text-reader/read-aloud/mini-player';
import { NarrationNotices } from '../features/text-reader/read-aloud/narration-notices';
import { NowPlayingBar } from '../features/text-reader/read-aloud/now-playing-bar';
import { SearchScreen } from '../features/text-reader/search/search-screen';
import { TextReaderScreen } from '../features/text-reader/text-reader-screen';
import type { RouteParams } from '../ui/routes';
import { ScreenErrorBoundary } from './screen-error-boundary';

const Stack = createNativeStackNavigator<RouteParams>();

// In a reader a swipe to the right turns the page, so the iOS back gesture must not take it.
const READER_OPTIONS = { gestureEnabled: false, animation: 'fade', animationDuration: 150 } as const;

/** The screens. Features do not import each other, so this is where one is handed a part of another. */
export const RootStack = memo(function RootStack() {
  const [exportBookId, setExportBookId] = useState<string | null>(null);
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, route, children }) => (
          <ScreenErrorBoundary onBack={route.name === 'Library' ? undefined : navigation.goBack}>
            {children}
          </ScreenErrorBoundary>
        )}
      >
        <Stack.Screen name="Library">
          {(props) => (
            <LibraryScreen
              {...props}
              miniPlayer={
                <MiniPlayer onOpenBook={(bookId) => props.navigation.navigate('TextReader', { bookId })} />
              }
              onExport={setExportBookId}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="TextReader" options={READER_OPTIONS}>
          {(props) => (
            <TextReaderScreen
              key={props.route.params.bookId}
              {...props}
              endOfBookOffer={<NextVolumeOffer bookId={props.route.params.bookId} />}
              onExport={setExportBookId}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="ComicReader" options={READER_OPTIONS}>
          {(props) => (
            <ComicReaderScreen
              key={props.route.params.bookId}
              {...props}
              endOfBookOffer={<NextVolumeOffer bookId={props.route.params.bookId} />}
              playerBar={<NowPlayingBar />}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="EditPage" component={EditPageScreen} />
        <Stack.Screen name="EditList" component={EditListScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <ImportHost />
      <NarrationNotices />
      {exportBookId !== null && (
        <ExportFlow key={exportBookId} bookId={exportBookId} onFinish={() => setExportBookId(null)} />
      )}
    </>
  );
});

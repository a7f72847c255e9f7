import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/vanilla/shallow';

import type { LayoutMetrics } from '../../../core/layout/block-style';
import type { Page } from '../../../core/layout/page';
import { layOutOriginPage } from '../../../core/layout/paginator';
import { Typesetter } from '../../../core/layout/typesetter';
import type { ReaderPrefs } from '../../../core/preferences';
import { selectReaderPrefs, type Preferences } from '../../../library/preferences-service';
import { resolvePageNumber } from '../../../library/reading/page-number';
import { usePreferences, useServices } from '../../../library/services-context';
import { useScreenSize } from '../../../ui/screen/screen-size';
import { useSession, useSessionState } from '../session/session-context';
import { computePageGeometry, type PageGeometry } from './page-geometry';

export interface TextLayout extends PageGeometry {
  /** Unique among the layouts of a screen. */
  id: number;
  isScrolling: boolean;
  typesetter: Typesetter;
  originPage: Page;
}

function selectTypography(prefs: ReaderPrefs) {
  const { fontId, margin, weight, size, letterSpacing, lineSpacing, paragraphSpacing, indentFirstLine } =
    prefs;
  return { fontId, margin, weight, size, letterSpacing, lineSpacing, paragraphSpacing, indentFirstLine };
}

/**
 * Lays out the page at the reading position, and again whenever the text, the settings or the screen change.
 * The previous layout stays until the next one is ready. A failure is thrown to the screen's error boundary.
 */
export function useTextLayout(): TextLayout | undefined {
  const { platform, fonts } = useServices();
  const session = useSession();
  const document = useSessionState((state) => state.document);
  const layoutRequest = useSessionState((state) => state.layoutRequest);
  const isScrolling = useSessionState((state) => state.book.readingMode === 'scroll');
  const typography = usePreferences(
    useShallow((preferences: Preferences) =>
      selectTypography(selectReaderPrefs(preferences, session.bookId)),
    ),
  );
  const { width, height } = useScreenSize();
  const insets = useSafeAreaInsets();
  const geometry = useMemo(
    () => computePageGeometry({ width, height }, insets, typography.margin, typography.size),
    [width, height, insets, typography.margin, typography.size],
  );
  const [result, setResult] = useState<{ layout?: TextLayout; error?: unknown }>({});
  const shownMetricsRef = useRef<LayoutMetrics | null>(null);

  useLayoutEffect(() => {
    let isCurrent = true;

    async function layOutText() {
      const { anchor, pageNumber, book } = session.store.getState();
      const metrics = {
        ...typography,
        width: geometry.textArea.width,
        height: geometry.textArea.height,
        fontFamily: await fonts.loadFontFamily(typography.fontId, book.language),
        monospaceFamily: platform.fonts.systemMonospaceFamily,
      };
      const hasSameMetrics = shallow(shownMetricsRef.current ?? metrics, metrics);
      const forcedLineStart = layoutRequest.isAnchorExact && hasSameMetrics ? anchor : null;
      const typesetter = new Typesetter(document, metrics, platform.lineMeasurer, forcedLineStart);
      const originPage = await layOutOriginPage(typesetter, anchor);
      const originNumber = await resolvePageNumber(
        typesetter,
        originPage.range.start,
        hasSameMetrics ? pageNumber : null,
      );
      if (!isCurrent) return;

      shownMetricsRef.current = metrics;
      session.setPageNumber(originNumber);
      session.store.setState({ visibleRange: originPage.range });
      setResult(({ layout }) => ({
        layout: { ...geometry, id: (layout?.id ?? 0) + 1, isScrolling, typesetter, originPage },
      }));
    }

    layOutText().catch((error) => isCurrent && setResult({ error }));
    return () => {
      isCurrent = false;
    };
  }, [platform, fonts, session, document, layoutRequest, isScrolling, typography, geometry]);

  if (result.error) throw result.error;
  return result.layout;
}

import { memo } from 'react';

import type { LayoutMetrics } from '../../../core/layout/block-style';
import type { Page } from '../../../core/layout/page';
import { BlockFragment } from '../rich-content/block-fragment';

/** Draws a page's fragments. The parent view must have the bounds of the text area. */
export const PageContent = memo(function PageContent({
  page,
  metrics,
}: {
  page: Page;
  metrics: LayoutMetrics;
}) {
  return page.fragments.map((fragment) => {
    const { sectionIndex, start } = fragment.block.paragraph;
    return <BlockFragment key={`${sectionIndex}:${start}`} fragment={fragment} metrics={metrics} />;
  });
});

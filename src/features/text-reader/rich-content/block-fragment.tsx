import type { LayoutMetrics } from '../../../core/layout/block-style';
import type { Fragment } from '../../../core/layout/page';
import { TextFragment } from '../content/text-fragment';

export function BlockFragment({ fragment, metrics }: { fragment: Fragment; metrics: LayoutMetrics }) {
  return <TextFragment fragment={fragment} metrics={metrics} />;
}

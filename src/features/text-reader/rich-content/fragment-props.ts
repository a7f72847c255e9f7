import type { LayoutMetrics } from '../../../core/layout/block-style';
import type { Fragment } from '../../../core/layout/page';

export interface FragmentProps {
  fragment: Fragment;
  metrics: LayoutMetrics;
}

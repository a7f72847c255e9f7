import { match } from 'ts-pattern';

import { TextFragment } from '../content/text-fragment';
import { CodeBackground, ListMarker, QuoteBar, RowDivider, Rule } from './decorations';
import type { FragmentProps } from './fragment-props';
import { ImageFragment } from './image-fragment';

export function BlockFragment(props: FragmentProps) {
  const { format } = props.fragment.block.paragraph;
  if (format.kind === 'rule') return <Rule {...props} />;
  if (format.kind === 'image') {
    return <ImageFragment {...props} resourcePath={format.resourcePath} description={format.description} />;
  }
  const decoration = match(format.kind)
    .with('quote', () => <QuoteBar {...props} />)
    .with('table-row', () => <RowDivider {...props} />)
    .with('preformatted', () => <CodeBackground {...props} />)
    .with('body', 'heading', 'list-item', 'verse', 'caption', () => null)
    .exhaustive();
  return (
    <>
      {decoration}
      {props.fragment.block.style.hangingMarker !== null && <ListMarker {...props} />}
      <TextFragment {...props} />
    </>
  );
}

import type { TextPosition } from '../../../core/text/positions';

export function SentenceMenu(_props: { position: TextPosition; onClose: () => void }) {
  return null;
}

export function ContentsSheet(_props: { onClose: () => void }) {
  return null;
}

export function EncodingSheet(_props: { onClose: () => void }) {
  return null;
}

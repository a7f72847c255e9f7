export function DisplaySheet(_props: { onOpenEncodingPicker: () => void; onClose: () => void }) {
  return null;
}

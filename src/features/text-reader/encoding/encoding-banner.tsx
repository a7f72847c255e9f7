export function EncodingBanner(_props: { onOpenPicker: () => void }) {
  return null;
}

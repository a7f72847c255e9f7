export function NextVolumeOffer(_props: { bookId: string }) {
  return null;
}

export function MiniPlayer(_props: { onOpenBook: (bookId: string) => void }) {
  return null;
}

export function ExportFlow(_props: { bookId: string; onFinish: () => void }) {
  return null;
}

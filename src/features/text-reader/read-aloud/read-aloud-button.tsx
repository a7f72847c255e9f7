export function ReadAloudButton() {
  return null;
}

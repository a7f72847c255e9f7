export function MatchNavigator() {
  return null;
}

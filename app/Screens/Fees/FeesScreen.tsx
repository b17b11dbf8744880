export function FeesScreen(): null {
  return null;
}

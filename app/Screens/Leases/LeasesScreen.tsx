export function LeasesScreen(): null {
  return null;
}

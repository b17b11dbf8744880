export function CentersScreen(): null {
  return null;
}

export function UnitsScreen(): null {
  return null;
}

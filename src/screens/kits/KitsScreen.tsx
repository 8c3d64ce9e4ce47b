export function KitsScreen(): null {
  return null;
}

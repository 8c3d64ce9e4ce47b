export function DiscrepanciesScreen(): null {
  return null;
}

export function RecordDoseScreen(): null {
  return null;
}

export function RecordLossScreen(): null {
  return null;
}

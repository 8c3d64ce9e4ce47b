export function RecallScreen(): null {
  return null;
}

export function LossCasesScreen(): null {
  return null;
}

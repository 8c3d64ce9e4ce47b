export function CountsScreen(): null {
  return null;
}

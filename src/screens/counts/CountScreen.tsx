export function CountScreen(): null {
  return null;
}

export function DispenseScreen(): null {
  return null;
}

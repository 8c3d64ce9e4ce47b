export function RestockScreen(): null {
  return null;
}

export function SendRestockScreen(): null {
  return null;
}

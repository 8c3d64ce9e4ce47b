export function AmendScreen(): null {
  return null;
}

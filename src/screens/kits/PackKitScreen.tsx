export function PackKitScreen(): null {
  return null;
}

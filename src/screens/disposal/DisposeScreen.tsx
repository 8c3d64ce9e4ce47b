export function DisposeScreen(): null {
  return null;
}

export function WasteRemainderScreen(): null {
  return null;
}

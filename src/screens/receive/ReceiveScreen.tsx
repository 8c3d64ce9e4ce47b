export function ReceiveScreen(): null {
  return null;
}

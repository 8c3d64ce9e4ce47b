export function AcceptTransferScreen(): null {
  return null;
}

export function TransferScreen(): null {
  return null;
}

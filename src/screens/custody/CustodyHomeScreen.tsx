export function CustodyHomeScreen(): null {
  return null;
}

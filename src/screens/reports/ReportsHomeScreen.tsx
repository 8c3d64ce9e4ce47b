export function ReportsHomeScreen(): null {
  return null;
}

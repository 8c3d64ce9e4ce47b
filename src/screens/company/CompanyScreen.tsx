export function CompanyScreen(): null {
  return null;
}

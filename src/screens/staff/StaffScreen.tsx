export function StaffScreen(): null {
  return null;
}

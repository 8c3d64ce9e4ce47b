export function StaffImportScreen(): null {
  return null;
}

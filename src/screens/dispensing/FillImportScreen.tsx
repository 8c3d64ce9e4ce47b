export function FillImportScreen(): null {
  return null;
}

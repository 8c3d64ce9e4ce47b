export function DosesScreen(): null {
  return null;
}

export function DrugsScreen(): null {
  return null;
}

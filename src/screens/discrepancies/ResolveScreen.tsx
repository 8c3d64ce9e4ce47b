export function ResolveScreen(): null {
  return null;
}

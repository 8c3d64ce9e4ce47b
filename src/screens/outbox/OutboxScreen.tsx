export function OutboxScreen(): null {
  return null;
}

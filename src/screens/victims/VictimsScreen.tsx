export function VictimsScreen(): null {
  return null;
}

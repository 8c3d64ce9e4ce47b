export function InventoryScreen(): null {
  return null;
}

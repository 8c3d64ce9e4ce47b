export function TabNavigator(): null {
  return null;
}

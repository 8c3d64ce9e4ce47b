export function SettingsHomeScreen(): null {
  return null;
}

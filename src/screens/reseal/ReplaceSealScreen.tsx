export function ReplaceSealScreen(): null {
  return null;
}

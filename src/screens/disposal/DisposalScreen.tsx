export function DisposalScreen(): null {
  return null;
}

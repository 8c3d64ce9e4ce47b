export function DiversionReviewScreen(): null {
  return null;
}

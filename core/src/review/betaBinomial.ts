import type { Tally } from './measures';

/** Stirling's series, which is good to nine places from 7 up. */
function logGamma(x: number): number {
  if (x < 7) return logGamma(x + 1) - Math.log(x);
  const series = 1 / (12 * x) - 1 / (360 * x ** 3) + 1 / (1260 * x ** 5);
  return (x - 0.5) * Math.log(x) - x + Math.log(2 * Math.PI) / 2 + series;
}

const logBeta = (a: number, b: number): number => logGamma(a) + logGamma(b) - logGamma(a + b);

/** The chance of at least so many hits, when the rate is drawn from Beta(a, b). For hits above the mean. */
export function betaBinomialTail({ hits, occasions: n }: Tally, a: number, b: number): number {
  const logChoose = -Math.log(n + 1) - logBeta(hits + 1, n - hits + 1);
  let term = Math.exp(logChoose + logBeta(hits + a, n - hits + b) - logBeta(a, b));
  let tail = term;
  for (let k = hits; k < n && term > tail * 1e-10; k += 1) {
    term *= ((n - k) * (k + a)) / ((k + 1) * (n - k - 1 + b));
    tail += term;
  }
  return Math.min(1, Math.max(tail, Number.MIN_VALUE));
}

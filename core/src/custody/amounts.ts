// Amounts have up to three decimals. Sums are made in whole thousandths, so they are exact.
const toThousandths = (amount: number): number => Math.round(amount * 1000);

export function sumAmounts(...amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + toThousandths(amount), 0) / 1000;
}

export function timesUnits(amount: number, units: number): number {
  return (toThousandths(amount) * units) / 1000;
}

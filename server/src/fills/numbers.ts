/** An Rx number or an NDC, without what a spreadsheet adds when it takes one for text or a number. */
export function plainCode(cell: string): string {
  const code = cell.normalize('NFKC').replace(/^="(.*)"$|^'/, '$1');
  const [, grouped] = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,]0+)?$/.exec(code) ?? [];
  return grouped?.replace(/\D/g, '') ?? code.replace(/^(\d+)[.,]0+$/, '$1');
}

/** A spreadsheet shows a long number as 4.06E+08, and saves it without its last digits. */
export const isShortened = (code: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(code);

const THOUSANDS_OR_DECIMALS = /^[1-9][.,]\d{3}$/;

/**
 * Reads the quantities of one column. Dispensing systems write three decimals, so "1,000" and
 * "1.000" may each be one or a thousand: the other cells decide, or the answer is `unclear`.
 */
export function quantityReader(column: string[]): (cell: string) => number | 'unclear' {
  const hasBare = column.some((cell) => /^\d+$/.test(cell));
  const hasDecimalComma = column.some(
    (cell) => /^\d+,\d+$/.test(cell) && !THOUSANDS_OR_DECIMALS.test(cell),
  );

  return (cell) => {
    const asDecimal = Number(cell.replace(',', '.'));
    if (THOUSANDS_OR_DECIMALS.test(cell)) {
      if (cell.includes('.')) return hasBare || hasDecimalComma ? 'unclear' : asDecimal;
      if (hasBare === hasDecimalComma) return 'unclear';
      return hasDecimalComma ? asDecimal : Number(cell.replace(',', ''));
    }
    if (/^\d{1,3}([, ]\d{3})+\.\d+$|^\d{1,3}( \d{3})+$/.test(cell))
      return Number(cell.replace(/[, ]/g, ''));
    return /^-?\d+([.,]\d+)?$/.test(cell) ? asDecimal : NaN;
  };
}

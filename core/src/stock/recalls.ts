import type { Drug, Recall } from '../contract/directory';
import type { Item } from '../contract/stock';

export type DrugsById = ReadonlyMap<string, Drug>;

/** Lot numbers are case-insensitive. */
function normalizeLotNo(lotNo: string): string {
  return lotNo.trim().toUpperCase();
}

export function getLotKey({ drugId, lotNo }: { drugId: string | null; lotNo: string }): string {
  return `${drugId} ${normalizeLotNo(lotNo)}`;
}

export function isSameLotNo(a: string, b: string): boolean {
  return normalizeLotNo(a) === normalizeLotNo(b);
}

export function findRecall(drug: Drug | undefined, lotNo: string): Recall | undefined {
  return drug?.recalls.find((recall) => isSameLotNo(recall.lotNo, lotNo));
}

/** A recall affects picking and display only. The custody rules never read it. */
export function isRecalled(item: Pick<Item, 'drugId' | 'lotNo'>, drugs: DrugsById): boolean {
  return findRecall(drugs.get(item.drugId), item.lotNo) !== undefined;
}

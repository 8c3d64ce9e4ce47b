import { badgeKey } from '../custody/badges';
import { sealKey } from '../custody/seals';

import type { DrugMatcher } from './catalogue';
import { readPackCode, scannedText } from './gs1';
import { gtinOfNdc } from './ndc';

export interface PackageScan {
  kind: 'package';
  gtin: string | null;
  lot: string | null;
  expiry: string | null;
  serial: string | null;
  /** Set when exactly one drug fits. */
  drugId: string | null;
  packCount: number | null;
  /** Every drug that fits, for the person to choose from. */
  drugIds: string[];
}

export type Scan =
  PackageScan | { kind: 'item' | 'kit' | 'badge'; id: string } | { kind: 'unknown' };

/** Each takes its key from `scanKeys`. */
interface ScanLookups {
  itemIdBySeal: (seal: string) => string | undefined;
  kitIdBySeal: (seal: string) => string | undefined;
  staffIdByBadge: (badge: string) => string | undefined;
  drugsFitting: DrugMatcher;
}

/** What `readScan` will look up, so that a server can query for it first. */
export function scanKeys(scan: string): { seal: string; badge: string } {
  const text = scannedText(scan);
  return { seal: sealKey(text), badge: badgeKey(text) };
}

/** Says what a code is. The company's own codes come first: a seal number can look like a UPC. */
export function readScan(scan: string, lookups: ScanLookups): Scan {
  const { seal, badge } = scanKeys(scan);
  const itemId = lookups.itemIdBySeal(seal);
  if (itemId) return { kind: 'item', id: itemId };
  const kitId = lookups.kitIdBySeal(seal);
  if (kitId) return { kind: 'kit', id: kitId };
  const staffId = lookups.staffIdByBadge(badge);
  if (staffId) return { kind: 'badge', id: staffId };
  return readPackage(scan, lookups.drugsFitting) ?? { kind: 'unknown' };
}

/** Null unless the code is a maker's barcode, a printed NDC or a code in the catalogue. */
export function readPackage(scan: string, drugsFitting: DrugMatcher): PackageScan | null {
  const pack = readPackCode(scan) ?? {
    gtin: gtinOfNdc(scan),
    lot: null,
    expiry: null,
    serial: null,
  };
  const fits = drugsFitting(scan);
  if (!pack.gtin && fits.length === 0) return null;
  const only = fits.length === 1 ? fits[0] : undefined;
  return {
    kind: 'package',
    ...pack,
    drugId: only?.drugId ?? null,
    packCount: only?.packCount ?? null,
    drugIds: fits.map((fit) => fit.drugId),
  };
}

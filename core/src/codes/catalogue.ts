import type { Drug } from '../contract/directory';

import { readPackCode, scannedText } from './gs1';
import { gtinOfNdc, ndcOfGtin, ndcsOfBillingCode } from './ndc';

type Pack = Drug['barcodes'][number];
type CodedDrug = Pick<Drug, 'packageBarcode' | 'barcodes'>;

export interface DrugFit {
  drugId: string;
  /** Units in the pack that carries the code, where the catalogue says. */
  packCount: number | null;
}

/** The drugs that a code fits. With more than one, the person must choose. */
export type DrugMatcher = (code: string) => DrugFit[];

const gtinOf = (code: string): string | null => readPackCode(code)?.gtin ?? gtinOfNdc(code);

/** Equal for two spellings of one pack's code. A code of the agency's own compares as text. */
export function packKey(code: string): string {
  return gtinOf(code) ?? scannedText(code).toUpperCase();
}

/** A drug's codes, each once, with `packageBarcode` first. */
export function packsOf({ packageBarcode, barcodes }: CodedDrug): Pack[] {
  const packs = packageBarcode
    ? [{ code: packageBarcode, packCount: null }, ...barcodes]
    : barcodes;
  return [...new Map(packs.map((pack) => [packKey(pack.code), pack])).values()];
}

function ndcsOf(code: string): string[] {
  const gtin = gtinOf(code);
  if (!gtin) return ndcsOfBillingCode(code);
  const ndc = ndcOfGtin(gtin);
  return ndc ? [ndc] : [];
}

/** A case shares its NDC with the packs inside it, so a count for one says nothing of the other. */
function isOuterPack(code: string): boolean {
  return gtinOf(code)?.startsWith('0') === false;
}

/** Indexes a catalogue once, to match barcodes and NDCs in any spelling against it. */
export function drugMatcher(drugs: Iterable<CodedDrug & Pick<Drug, 'id'>>): DrugMatcher {
  const byPack = new Map<string, DrugFit[]>();
  const byNdc = new Map<string, DrugFit[]>();
  const add = (index: Map<string, DrugFit[]>, key: string, fit: DrugFit): void => {
    index.set(key, [...(index.get(key) ?? []), fit]);
  };

  for (const drug of drugs) {
    for (const { code, packCount } of packsOf(drug)) {
      add(byPack, packKey(code), { drugId: drug.id, packCount });
      const fit = { drugId: drug.id, packCount: isOuterPack(code) ? null : packCount };
      for (const ndc of ndcsOf(code)) add(byNdc, ndc, fit);
    }
  }

  return (code) => {
    const fits =
      byPack.get(packKey(code)) ??
      ndcsOf(code)
        .flatMap((ndc) => byNdc.get(ndc) ?? [])
        .map((fit) => (isOuterPack(code) ? { ...fit, packCount: null } : fit));
    return oncePerDrug(fits);
  };
}

function oncePerDrug(fits: DrugFit[]): DrugFit[] {
  return [...new Set(fits.map((fit) => fit.drugId))].map((drugId) => {
    const [packCount = null, ...others] = new Set(
      fits.filter((fit) => fit.drugId === drugId && fit.packCount).map((fit) => fit.packCount),
    );
    return { drugId, packCount: others.length === 0 ? packCount : null };
  });
}

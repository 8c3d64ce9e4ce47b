// How federal records describe a product and the other party to a movement.
import { packKey, packsOf } from '@vialtrail/core/codes/catalogue';
import { ndcOfGtin } from '@vialtrail/core/codes/ndc';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { EventDetails } from '@vialtrail/core/contract/events';
import { capitalised } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { eq } from 'drizzle-orm';

import { vendors } from '../directory/tables';
import type { Scope } from '../reports/machinery/scope';

/** The pack that stock was scanned in from. Without a scan, only a drug with one pack leaves no doubt. */
function packOf(drug: Drug, gtin: string | null): Drug['barcodes'][number] | undefined {
  const packs = packsOf(drug);
  if (!gtin) return packs.length === 1 ? packs[0] : undefined;
  return (
    packs.find((pack) => packKey(pack.code) === packKey(gtin)) ?? { code: gtin, packCount: null }
  );
}

export function ndcOf(drug: Drug, gtin: string | null): string | null {
  const pack = packOf(drug, gtin);
  return pack ? ndcOfGtin(packKey(pack.code)) : null;
}

/** "2 mL vial", "Tablet" */
export function formText({ form, volumeMl }: Drug): string {
  if (form === 'mL') return 'Liquid, by the mL';
  return volumeMl ? `${numberText(volumeMl)} mL ${form}` : capitalised(form);
}

/** "Tablet, pack of 100" */
export function containerText(drug: Drug, gtin: string | null): string {
  const packCount = packOf(drug, gtin)?.packCount ?? 1;
  return packCount > 1 ? `${formText(drug)}, pack of ${numberText(packCount)}` : formText(drug);
}

export interface Party {
  party: string;
  partyAddress: string | null;
  partyNumber: string | null;
}

/** Returns a function that gives an event's vendor as recorded. A blank takes today's value. */
export async function loadVendorParties({
  db,
  company,
}: Scope): Promise<(details: EventDetails) => Party | undefined> {
  const rows = await db.select().from(vendors).where(eq(vendors.companyId, company.id));
  const vendorsById = new Map(rows.map((vendor) => [vendor.id, vendor]));
  return ({ vendorId = '', vendorName, vendorAddress, vendorRegistrationNo }) => {
    const vendor = vendorsById.get(vendorId);
    if (!vendor) return undefined;
    return {
      party: vendorName ?? vendor.name,
      partyAddress: vendorAddress ?? vendor.address,
      partyNumber: vendorRegistrationNo ?? vendor.registrationNo,
    };
  };
}

import { randomInt } from 'node:crypto';

import { packKey, packsOf } from '@vialtrail/core/codes/catalogue';
import { toGtin } from '@vialtrail/core/codes/gtin';
import { badgeQr } from '@vialtrail/core/custody/badges';
import { ITEM_STATE_LABELS, ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import { and, desc, eq, gt } from 'drizzle-orm';

import type { Database } from '../../server/src/db/connection';
import { drugs, units } from '../../server/src/directory/tables';
import { staff } from '../../server/src/staff/tables';
import { items, kits } from '../../server/src/stock/tables';

const MOST_LABELS = 200;
const SPARE_SEALS = 4;
// NDC 0409-9094-22, for a company whose catalogue has no barcodes yet.
const FENTANYL_GTIN = '00304099094224';

export interface Label {
  title: string;
  details: string[];
  /** What a person types. */
  code: string;
  symbol: { bcid: 'qrcode' | 'gs1datamatrix'; text: string };
}

function qrLabel(title: string, details: string[], code: string, text = code): Label {
  return { title, details, code, symbol: { bcid: 'qrcode', text } };
}

function packLabel(title: string, detail: string, gtin: string): Label {
  const expiryYear = (new Date().getFullYear() + 2) % 100;
  const code = `(01)${gtin}(17)${expiryYear}0630(10)L${gtin.slice(-5)}`;
  return { title, details: [detail], code, symbol: { bcid: 'gs1datamatrix', text: code } };
}

async function badgeLabels(db: Database, companyId: string): Promise<Label[]> {
  const people = await db
    .select({ name: staff.name, role: staff.role, badge: staff.badge, unit: units.name })
    .from(staff)
    .leftJoin(units, eq(units.id, staff.unitId))
    .where(and(eq(staff.companyId, companyId), eq(staff.active, true)))
    .orderBy(staff.role, staff.name)
    .limit(MOST_LABELS);
  return people.map(({ name, role, badge, unit }) =>
    qrLabel(name, [dotted(ROLE_LABELS[role], unit)], badge, badgeQr(badge, null)),
  );
}

async function sealLabels(db: Database, companyId: string): Promise<Record<string, Label[]>> {
  const bags = await db
    .select({ item: items, drug: drugs, unit: units.name, holder: staff.name })
    .from(items)
    .innerJoin(drugs, eq(drugs.id, items.drugId))
    .innerJoin(units, eq(units.id, items.unitId))
    .innerJoin(staff, eq(staff.id, items.custodianId))
    .where(and(eq(items.companyId, companyId), gt(items.qtyUnits, 0)))
    .orderBy(desc(items.kitId), units.name, items.bagSeal);
  const boxes = await db
    .select({ kit: kits, unit: units.name, holder: staff.name })
    .from(kits)
    .innerJoin(units, eq(units.id, kits.unitId))
    .innerJoin(staff, eq(staff.id, kits.custodianId))
    .where(eq(kits.companyId, companyId))
    .orderBy(kits.name);

  const contentsOf = (kitId: string): string[] => {
    const totals = new Map<string, { drug: typeof drugs.$inferSelect; qty: number }>();
    for (const { item, drug } of bags.filter((bag) => bag.item.kitId === kitId)) {
      totals.set(drug.id, { drug, qty: (totals.get(drug.id)?.qty ?? 0) + item.qtyUnits });
    }
    return [...totals.values()]
      .map(({ drug, qty }) => `${drug.name}: ${quantityText(qty, drug.form)}`)
      .sort();
  };

  return {
    'Kit seals': boxes.flatMap(({ kit, unit, holder }) =>
      kit.seal ? qrLabel(kit.name, [dotted(unit, holder), ...contentsOf(kit.id)], kit.seal) : [],
    ),
    'Bag seals': bags.slice(0, MOST_LABELS).map(({ item, drug, unit, holder }) => {
      const place = boxes.find(({ kit }) => kit.id === item.kitId)?.kit.name ?? unit;
      const holds = dotted(quantityText(item.qtyUnits, drug.form), ITEM_STATE_LABELS[item.state]);
      return qrLabel(drugLabel(drug), [holds, dotted(place, holder)], item.bagSeal);
    }),
  };
}

async function packLabels(db: Database, companyId: string): Promise<Label[]> {
  const catalogue = await db
    .select()
    .from(drugs)
    .where(eq(drugs.companyId, companyId))
    .orderBy(drugs.name);
  const labels = catalogue.flatMap((drug) =>
    packsOf(drug).flatMap(({ code, packCount }) => {
      const gtin = toGtin(packKey(code));
      const size = packCount ? quantityText(packCount, drug.form) : null;
      return gtin ? packLabel(drugLabel(drug), dotted(size, 'Made-up lot and expiry'), gtin) : [];
    }),
  );
  if (labels.length > 0) return labels;
  return [packLabel('Fentanyl 100 mcg/2 mL', 'Not in the catalog yet', FENTANYL_GTIN)];
}

/** What there is to scan in a company just now, under each heading of the sheet. */
export async function readLabels(
  db: Database,
  companyId: string,
): Promise<Record<string, Label[]>> {
  const firstSpare = randomInt(1_000_000, 9_000_000);
  return {
    Badges: await badgeLabels(db, companyId),
    'Packs to receive': await packLabels(db, companyId),
    'Unused seals': Array.from({ length: SPARE_SEALS }, (_, index) =>
      qrLabel('Unused seal', ['For a new bag or a reseal'], `N-${firstSpare + index}`),
    ),
    ...(await sealLabels(db, companyId)),
  };
}

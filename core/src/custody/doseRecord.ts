import type { Paperwork } from '../contract/actions';
import type { Policy } from '../contract/company';
import type { Dose } from '../contract/stock';
import { PAPERWORK_FIELDS } from '../vocabulary';

import { sumAmounts } from './amounts';

/** What was drawn up and is not accounted for. It is owed once the amount given is known. */
export function remainderOf(dose: Dose): number {
  if (dose.drawn === null) return 0;
  return sumAmounts(dose.drawn, -(dose.given ?? 0), -dose.redosed, -dose.wasted, -dose.lost);
}

/** The paperwork that an entry fills in. */
export function paperworkOf(entry: Paperwork): Paperwork {
  const fields = [...PAPERWORK_FIELDS, 'fillNo', 'fillDate', 'ndc'] as const;
  const filled = fields.filter((field) => entry[field] !== undefined && entry[field] !== '');
  return Object.fromEntries(filled.map((field) => [field, entry[field]]));
}

export function missingPaperwork(
  dose: Pick<Dose, 'type' | 'paperwork' | 'victimId'>,
  policy: Policy,
): Dose['missing'] {
  const isFill = dose.type === 'dispensed';
  // A pharmacy's own system holds the rest of a fill's record.
  const required = policy.dosePaperwork.filter((field) => !isFill || field === 'reference');
  return required.filter(
    (field) => !dose.paperwork[field] && !(field === 'patientRef' && dose.victimId),
  );
}

/** Brings the derived fields up to date after a change. */
export function restate(dose: Dose, policy: Policy): void {
  dose.owed = dose.given === null ? 0 : remainderOf(dose);
  const missing = missingPaperwork(dose, policy);
  dose.missing = dose.drawn !== null && dose.given === null ? ['amount', ...missing] : missing;
}

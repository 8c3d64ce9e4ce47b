import type { Paperwork } from '@vialtrail/core/contract/actions';
import type { Policy } from '@vialtrail/core/contract/company';
import type { Dose } from '@vialtrail/core/contract/stock';
import type { OrderType, PaperworkField } from '@vialtrail/core/vocabulary';
import { paperworkLabels } from '@vialtrail/core/words/labels';
import { listText, midSentence } from '@vialtrail/core/words/phrases';

export interface PaperworkValues extends Record<Exclude<PaperworkField, 'orderType'>, string> {
  orderType: OrderType | null;
  victimId: string | null;
}

type StatedPaperwork = Pick<Paperwork, PaperworkField> & { victimId?: string };

export function paperworkValues(dose?: Dose): PaperworkValues {
  const { reference, orderNo, patientRef, authorisedBy, orderType } = dose?.paperwork ?? {};
  return {
    reference: reference ?? '',
    orderNo: orderNo ?? '',
    patientRef: patientRef ?? '',
    authorisedBy: authorisedBy ?? '',
    orderType: orderType ?? null,
    victimId: dose?.victimId ?? null,
  };
}

/** The values that are filled in and differ from `before`, as fields of an entry. */
export function statedIn(values: PaperworkValues, before = paperworkValues()): StatedPaperwork {
  const fields = Object.keys(values) as (keyof PaperworkValues)[];
  return Object.fromEntries(
    fields
      .map((field) => [field, values[field]?.trim()] as const)
      .filter(([field, value]) => value && value !== before[field]),
  );
}

/** "run number and authorizer" */
export function missingText(missing: Dose['missing'], words: Policy['words']): string {
  const labels = { ...paperworkLabels(words), authorisedBy: 'authorizer' };
  return listText(missing.map((field) => midSentence(labels[field])));
}

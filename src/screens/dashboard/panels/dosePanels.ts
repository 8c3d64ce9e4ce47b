import type { Dose } from '@vialtrail/core/contract/stock';
import { isWasteOverdue } from '@vialtrail/core/stock/deadlines';
import { whenText } from '@vialtrail/core/words/dates';
import { paperworkLabels } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { doseText } from '@vialtrail/core/words/quantities';

import { inCustody } from '../../../navigation/places';

import { earliest, firstRows, type Outlook, type PanelContent, type PanelRow } from './panel';

function dosesWhere({ ledger }: Outlook, test: (dose: Dose) => boolean): Dose[] {
  return [...ledger.doses.values()].filter(test).sort(earliest((dose) => dose.at));
}

function giverAndTime(dose: Dose, { ledger, now }: Outlook): string {
  return dotted(
    ledger.staff.get(dose.staffId)?.name,
    whenText(dose.at, ledger.company.timeZone, now),
  );
}

export function wasteOwed(outlook: Outlook): PanelContent {
  const { ledger, now } = outlook;
  const rowOf = (dose: Dose): PanelRow => {
    const overdue = isWasteOverdue(dose, ledger.company.policy, now);
    const tone = overdue ? 'red' : 'amber';
    return {
      id: dose.id,
      icon: 'trash',
      tone,
      title: doseText({ given: dose.owed, qty: dose.qty }, ledger.drugs.get(dose.drugId)),
      subtitle: giverAndTime(dose, outlook),
      pill: { label: overdue ? 'Waste overdue' : 'To waste', tone },
      place: inCustody({ screen: 'Doses', params: { view: 'owed', doseId: dose.id } }),
    };
  };
  return {
    ...firstRows(
      dosesWhere(outlook, (dose) => dose.owed > 0),
      rowOf,
    ),
    allClear: 'No waste is owed',
    place: inCustody({ screen: 'Doses', params: { view: 'owed' } }),
  };
}

export function incompleteDoses(outlook: Outlook): PanelContent {
  const { company, drugs } = outlook.ledger;
  const labels = paperworkLabels(company.policy.words);
  const rowOf = (dose: Dose): PanelRow => ({
    id: dose.id,
    icon: 'document-text',
    tone: 'amber',
    title: doseText(dose, drugs.get(dose.drugId)),
    subtitle: `${giverAndTime(dose, outlook)}\nMissing: ${dose.missing.map((field) => labels[field]).join(', ')}`,
    place: inCustody({ screen: 'Doses', params: { view: 'incomplete', doseId: dose.id } }),
  });
  return {
    ...firstRows(
      dosesWhere(outlook, (dose) => dose.missing.length > 0),
      rowOf,
    ),
    allClear: 'Every record is complete',
    place: inCustody({ screen: 'Doses', params: { view: 'incomplete' } }),
  };
}

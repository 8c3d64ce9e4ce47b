import { type KitStatus, kitStatuses } from '@vialtrail/core/stock/kitStatus';
import { dateIn } from '@vialtrail/core/time';
import { whenText } from '@vialtrail/core/words/dates';
import { dotted, midSentence } from '@vialtrail/core/words/phrases';

import { kitPill } from '../../../components/stock/pills';
import { inCustody } from '../../../navigation/places';

import { firstRows, type Outlook, type PanelContent, type PanelRow } from './panel';

const statusesOf = ({ ledger, now }: Outlook): KitStatus[] => kitStatuses(ledger, now);

function rowOfKit(status: KitStatus, { ledger, now }: Outlook): PanelRow {
  const { kit } = status;
  const pill = kitPill(status, ledger);
  const sealed = kit.seal !== null && !kit.opened;
  return {
    id: kit.id,
    icon: sealed ? 'lock-closed' : 'lock-open',
    tone: pill.tone,
    title: kit.name,
    subtitle:
      status.condition === 'empty'
        ? 'Ready to be packed'
        : dotted(
            ledger.staff.get(kit.custodianId ?? '')?.name,
            sealed && `seal ${kit.seal}`,
            kit.handedOverAt && whenText(kit.handedOverAt, ledger.company.timeZone, now),
          ),
    pill,
    place: inCustody({ screen: 'Kits', params: { kitId: kit.id } }),
  };
}

export function kits(outlook: Outlook): PanelContent {
  const { timeZone, policy } = outlook.ledger.company;
  const statuses = statusesOf(outlook);
  const packed = statuses.filter(({ condition }) => condition !== 'empty');
  const handedOver = packed.filter(
    ({ kit }) => kit.handedOverAt && dateIn(timeZone, kit.handedOverAt) === outlook.today,
  );
  return {
    ...firstRows(statuses, (status) => rowOfKit(status, outlook)),
    aside:
      packed.length > 0 ? `${handedOver.length} of ${packed.length} handed over today` : undefined,
    allClear: `No ${midSentence(policy.words.kits)} yet`,
    place: inCustody({ screen: 'Kits' }),
  };
}

export function kitsOut(outlook: Outlook): PanelContent {
  const statuses = statusesOf(outlook);
  const out = statuses.filter(({ checkedOut }) => checkedOut);
  const isAnyPacked = statuses.some(({ condition }) => condition !== 'empty');
  return {
    // Until a kit is packed, the empty ones are listed as the next thing to do.
    ...firstRows(isAnyPacked ? out : statuses, (status) => rowOfKit(status, outlook)),
    aside: `${out.length} of ${statuses.length} checked out`,
    allClear: isAnyPacked ? 'None is checked out' : 'None is packed yet',
    place: inCustody({ screen: 'Kits' }),
  };
}

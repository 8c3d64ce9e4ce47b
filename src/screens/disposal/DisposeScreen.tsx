import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LIMITS } from '@vialtrail/core/limits';
import { DISPOSAL_METHOD_LABELS } from '@vialtrail/core/words/labels';
import { dotted, listText } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, useFormFields } from '../../components/shared';
import { FollowUpButtons } from '../../components/stock/FollowUpButtons';
import { useLedger } from '../../hooks/ledger/useLedger';
import { inReports, useOpenPlace } from '../../navigation/places';
import type { RootRoutes } from '../../navigation/routes';
import { drugsIn } from '../picking/pickWords';
import { attest, plain, useFlow, WitnessingFlow } from '../witnessing';

import { DisposalStep } from './components/DisposalStep';
import { disposalEntries, type DisposalFields } from './disposalFields';

export function DisposeScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Dispose'>): ReactElement {
  const { itemIds, recall } = params;
  const ledger = useLedger();
  const flow = useFlow();
  const open = useOpenPlace();
  const items = itemIds
    .flatMap((id) => ledger.items.get(id) ?? [])
    .filter(({ qtyUnits }) => qtyUnits > 0);
  const [first] = items;
  const unit = ledger.units.get(first?.unitId ?? '');
  const form = useFormFields<DisposalFields>({
    method: recall ? 'return_to_vendor' : 'reverse_distributor',
    vendorId: (recall && first?.vendorId) || null,
    orderNo: '',
    manner: '',
    place: [unit?.name, unit?.address ?? ledger.company.address]
      .filter(Boolean)
      .join(', ')
      .replace(/\s+/g, ' ')
      .slice(0, LIMITS.name),
    qty: null,
    note: recall ? `Recall of lot ${first?.lotNo}` : '',
  });
  const { method, vendorId, manner, qty } = form.values;

  const destroyed = method === 'destroyed';
  const party = ledger.vendors.get(vendorId ?? '')?.name;
  const share = qty ? `${numberText(qty)} of them` : 'all of it';
  const how = destroyed ? attest`${share} by ${manner.trim()}` : attest`${share} to ${party}`;
  const schedule = ledger.drugs.get(first?.drugId ?? '')?.schedule === 'II' ? 'II' : 'III-V';
  const kitIds = new Set(items.map(({ kitId }) => kitId));
  const sealedKitNames = listText(
    [...ledger.kits.values()]
      .filter(({ id, seal }) => seal && kitIds.has(id))
      .map(({ name }) => name),
  );

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: recall ? 'Return a recalled lot' : 'Dispose of stock',
        subtitle: dotted(drugsIn(items, ledger), recall && `lot ${first?.lotNo}`),
        steps: [
          {
            key: 'disposal',
            title: 'Where it goes',
            icon: 'exit',
            summary: dotted(DISPOSAL_METHOD_LABELS[method], !destroyed && party),
            body: <DisposalStep form={form} items={items} />,
          },
        ],
        outline: [{ type: 'disposed' }],
        entries: disposalEntries(items, form.values),
        count: {
          first: true,
          prompt: qty ? 'Count it all, before any leaves' : 'Count what is leaving',
        },
        actor: {
          role: destroyed ? 'Handler' : 'Releaser',
          statement: ({ counted }) =>
            attest`I counted ${counted}, and ${plain(destroyed ? 'destroyed' : 'released')} ${how}.`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I counted ${counted}, and watched ${plain(`${actorName} ${destroyed ? 'destroy' : 'release'}`)} ${how}.`,
        },
        confirmLabel: destroyed ? 'Confirm destruction' : 'Confirm release',
        receipt: {
          title: destroyed ? 'Destruction recorded' : `Released to ${party}`,
          message: sealedKitNames && `Now reseal whatever is left in ${sealedKitNames}.`,
          followUp: (changes) => (
            <>
              <FollowUpButtons changes={changes} />
              <Button
                variant="secondary"
                icon="document-text-outline"
                label="View the record"
                onPress={() =>
                  open(
                    inReports({
                      screen: 'ReportsHome',
                      params: { report: 'destruction', schedule },
                    }),
                  )
                }
              />
            </>
          ),
        },
        dirty: form.dirty,
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Kit } from '@vialtrail/core/contract/stock';
import { isUsable } from '@vialtrail/core/stock/balances';
import { shortfalls } from '@vialtrail/core/stock/par';
import { pickList } from '@vialtrail/core/stock/picking';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, Card, Notice, Select } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { PickRows } from '../../picking/PickRows';
import { useSource } from '../../picking/useSource';
import { stockById, useFlow } from '../../witnessing';

import { PackingFlow } from './PackingFlow';

export function FillToPar({ kit }: { kit: Kit }): ReactElement {
  const { navigate } = useNavigation();
  const ledger = useLedger();
  const { drugs } = ledger;
  const inside = stockById(ledger, kit.id)?.items ?? [];
  const today = useToday();
  const flow = useFlow();
  const source = useSource();
  // The list holds still while someone is picking from it.
  const [wants] = useState(() => shortfalls(kit.par, inside, drugs, today));
  const list = useMemo(
    () => pickList(wants, source.stock, drugs, today),
    [wants, source.stock, drugs, today],
  );
  const canPick = list.picks.length > 0;
  const shortageMessage =
    source.options.length > 1
      ? 'None of this is in stock there. Choose another unit, or receive some.'
      : 'None of this is in stock. Receive some first.';

  return (
    <PackingFlow
      flow={flow}
      kit={kit}
      title={`Fill ${kit.name} to par`}
      picks={list.picks}
      note={list.unmet.length > 0 ? 'Partly filled, still below par' : 'Filled to par'}
      choosing={{
        title: 'Take these from stock',
        hint: 'The earliest expiry goes first.',
        problem: canPick ? null : shortageMessage,
        secondary: !canPick && (
          <Button
            variant="secondary"
            icon="download-outline"
            label="Receive stock"
            onPress={() => navigate('Receive')}
          />
        ),
        validate: () => canPick,
        children: (
          <>
            {source.unitId !== undefined && (
              <Select
                label="Take from"
                options={source.options}
                value={source.unitId}
                onChange={source.choose}
              />
            )}
            <Card flush>
              <PickRows {...list} />
            </Card>
            {inside.some((item) => !isUsable(item, drugs, today)) && (
              <Notice
                tone="amber"
                message={`${kit.name} holds stock that is past its expiry, recalled or quarantined. It stays inside until you unpack it.`}
              />
            )}
          </>
        ),
      }}
    />
  );
}

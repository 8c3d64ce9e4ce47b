import { useNavigation } from '@react-navigation/native';
import type { KitStatus } from '@vialtrail/core/stock/kitStatus';
import type { LowUnit } from '@vialtrail/core/stock/par';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, Card, Row, TruncatedRows } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { wantWords } from '../../picking/pickWords';

interface Props {
  /** The unit that is picked from, if it is low itself. */
  store: LowUnit | undefined;
  kits: KitStatus[];
}

/** What a pick list does not cover: the store is refilled by a vendor, and a kit is packed in person. */
export function OtherShortfalls({ store, kits }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { company, drugs } = useLedger();
  return (
    <>
      {kits.length > 0 && (
        <Card flush heading={`${company.policy.words.kits} below par`}>
          <TruncatedRows
            rows={kits}
            renderRow={({ kit, shortfalls }) => (
              <Row
                key={kit.id}
                title={kit.name}
                subtitle={`${countText(shortfalls.length, 'drug')} low`}
                trailing={
                  <Button
                    variant="secondary"
                    label="Fill"
                    spokenLabel={`Fill ${kit.name} to par`}
                    onPress={() => navigate('PackKit', { kitId: kit.id, mode: 'fillToPar' })}
                  />
                }
              />
            )}
          />
        </Card>
      )}
      {store && (
        <Card flush heading={`To order for ${store.unit.name}`}>
          {store.shortfalls.map((line) => (
            <Row
              key={line.drugId}
              {...wantWords(line, drugs)}
              subtitle={`${numberText(line.onHand)} on hand, par ${numberText(line.par)}`}
            />
          ))}
          <Row chevron icon="download" title="Receive stock" onPress={() => navigate('Receive')} />
        </Card>
      )}
    </>
  );
}

import { packsOf } from '@vialtrail/core/codes/catalogue';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy, unitsByDrug } from '@vialtrail/core/stock/balances';
import { DRUG_FORM_LABELS, SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { amountText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { RecordCard } from '../../../components/directory/RecordCard';
import { RecordSection } from '../../../components/directory/RecordSection';
import { sortTableByName } from '../../../components/directory/sortedBy';
import { Row, TruncatedRows } from '../../../components/shared';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { useLedger } from '../../../hooks/ledger/useLedger';

export function DrugDetail({ drug, onEdit }: { drug: Drug; onEdit: () => void }): ReactElement {
  const { units } = useLedger();
  const stock = useStockOf('drugId', drug.id);
  const byUnit = groupBy(stock, (item) => item.unitId);
  const holders = sortTableByName(units).filter((unit) => byUnit.has(unit.id));
  const packs = packsOf(drug);
  const totalOf = (items: Item[] = []): string =>
    quantityText(unitsByDrug(items).get(drug.id) ?? 0, drug.form);

  return (
    <RecordCard
      title={drugLabel(drug)}
      subtitle={SCHEDULE_LABELS[drug.schedule]}
      facts={[
        { label: 'Counted in', value: DRUG_FORM_LABELS[drug.form] },
        {
          label: `In one ${drug.form}`,
          value: drug.amountPerUnit ? amountText(drug.amountPerUnit, drug) : 'Not set',
        },
      ]}
      onEdit={onEdit}
    >
      <RecordSection
        heading="Package barcodes"
        empty="None yet. Add one with Edit, or link it the first time you scan a pack."
      >
        {packs.map(({ code, packCount }) => (
          <Row
            key={code}
            icon="barcode-outline"
            title={code}
            subtitle={packCount ? `${quantityText(packCount, drug.form)} per pack` : undefined}
          />
        ))}
      </RecordSection>
      <RecordSection heading="On hand" empty="None at the moment." aside={totalOf(stock)}>
        {holders.length > 0 && (
          <TruncatedRows
            pageSize={20}
            rows={holders}
            renderRow={(unit) => (
              <Row key={unit.id} title={unit.name} value={totalOf(byUnit.get(unit.id))} />
            )}
          />
        )}
      </RecordSection>
    </RecordCard>
  );
}

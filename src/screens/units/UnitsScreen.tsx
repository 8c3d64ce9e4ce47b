import type { Unit } from '@vialtrail/core/contract/directory';
import type { UnitType } from '@vialtrail/core/vocabulary';
import { UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { DirectoryPage, type DirectoryRow } from '../../components/directory/DirectoryPage';
import { RecordCard } from '../../components/directory/RecordCard';
import { rhythmText } from '../../components/directory/RhythmField';
import { StockByDrug } from '../../components/directory/StockByDrug';
import { UnitSheet } from '../../components/directory/UnitSheet';
import type { IconName } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';

const TYPE_ICONS: Record<UnitType, IconName> = {
  station: 'home',
  ambulance: 'medical',
  hospital: 'business',
  pharmacy: 'flask',
  hq: 'flag',
  vault: 'lock-closed',
  engine: 'flame',
  vehicle: 'car',
  cabinet: 'file-tray-stacked',
  shelf: 'albums',
};

function rowOf({ name, type, active }: Unit): DirectoryRow {
  return {
    icon: TYPE_ICONS[type],
    title: name,
    subtitle: UNIT_TYPE_LABELS[type],
    inactive: !active,
  };
}

export function UnitsScreen(): ReactElement {
  const { company, units } = useLedger();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <DirectoryPage
      title="Units"
      subtitle={countText(units.size, 'unit')}
      addLabel="Add unit"
      searchHint="Name or type"
      empty={{
        icon: 'business-outline',
        title: 'No units yet',
        message:
          'A unit is any place that holds stock: a station, an ambulance, a vault or a cabinet.',
        addLabel: 'Add your first unit',
      }}
      records={units}
      rowOf={rowOf}
      selectedId={selectedId}
      onSelect={setSelectedId}
      renderSheet={(unit, events) => <UnitSheet unit={unit} {...events} />}
      renderDetail={(unit, onEdit) => (
        <RecordCard
          title={unit.name}
          subtitle={dotted(UNIT_TYPE_LABELS[unit.type], unit.address, !unit.active && 'Inactive')}
          facts={[
            { label: 'Counted', value: rhythmText(unit.countEveryHours) },
            { label: 'DEA number', value: unit.deaNumber ?? company.deaNumber ?? 'Not on file' },
          ]}
          onEdit={onEdit}
        >
          <StockByDrug heading="On hand" by="unitId" id={unit.id} parOf={unit} />
        </RecordCard>
      )}
    />
  );
}

import { packsOf } from '@vialtrail/core/codes/catalogue';
import type { Drug } from '@vialtrail/core/contract/directory';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { DirectoryPage, type DirectoryRow } from '../../components/directory/DirectoryPage';
import { DrugSheet } from '../../components/directory/DrugSheet';
import { useLedger } from '../../hooks/ledger/useLedger';

import { DrugDetail } from './components/DrugDetail';

function rowOf(drug: Drug): DirectoryRow {
  const codes = packsOf(drug).map(({ code }) => code);
  return {
    title: drugLabel(drug),
    subtitle: dotted(SCHEDULE_LABELS[drug.schedule], formNoun(drug.form)),
    keywords: codes.join(' '),
  };
}

export function DrugsScreen(): ReactElement {
  const { drugs } = useLedger();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <DirectoryPage
      title="Drugs"
      subtitle={countText(drugs.size, 'drug')}
      addLabel="Add drug"
      searchHint="Name, strength or barcode"
      empty={{
        icon: 'flask-outline',
        title: 'No drugs yet',
        message: 'List each strength and form that you stock as its own drug.',
        addLabel: 'Add your first drug',
      }}
      records={drugs}
      rowOf={rowOf}
      selectedId={selectedId}
      onSelect={setSelectedId}
      renderSheet={(drug, events) => <DrugSheet drug={drug} {...events} />}
      renderDetail={(drug, onEdit) => <DrugDetail drug={drug} onEdit={onEdit} />}
    />
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { ListCard, Page, Row, SearchField, SplitView, useIsWide } from '../../components/shared';
import { RECALLED_PILL } from '../../components/stock/pills';
import type { CustodyRoutes } from '../../navigation/routes';

import { LotDetail } from './components/LotDetail';
import { useLots } from './hooks/useLots';

function LotFinder({ linkedLotNo }: { linkedLotNo: string }): ReactElement {
  const wide = useIsWide();
  const [search, setSearch] = useState(linkedLotNo);
  const [selectedKey, setSelectedKey] = useState<string>();
  const { lots, loading, error, retry } = useLots(search);
  const shown =
    lots.find(({ key }) => key === selectedKey) ?? (wide && search ? lots[0] : undefined);

  return (
    <SplitView
      backLabel="All lots"
      onBack={() => setSelectedKey(undefined)}
      placeholder={{
        icon: 'search-outline',
        title: 'Enter the lot number from the notice',
        message: 'See where all of it is and who was given it, then return what is left.',
      }}
      detail={shown && <LotDetail key={shown.key} lot={shown} />}
      list={
        <>
          <SearchField placeholder="Lot number or drug" value={search} onChange={setSearch} />
          <ListCard
            scrollKey={search}
            rows={lots}
            loading={loading}
            error={error}
            onRetry={retry}
            keyOf={({ key }) => key}
            empty={{
              icon: 'search',
              title: search ? 'No such lot is on the record' : 'No stock on hand',
              message: 'To find a lot that is used up, type its full number.',
            }}
            renderRow={({ key, lotNo, drug, qty, recall }) => (
              <Row
                title={`Lot ${lotNo}`}
                subtitle={drugLabel(drug)}
                value={qty > 0 ? quantityText(qty, drug.form) : 'None left'}
                pill={recall && RECALLED_PILL}
                selected={key === shown?.key}
                onPress={() => setSelectedKey(key)}
              />
            )}
          />
        </>
      }
    />
  );
}

export function RecallScreen({
  navigation,
  route,
}: NativeStackScreenProps<CustodyRoutes, 'Recall'>): ReactElement {
  const lotNo = route.params?.lotNo ?? '';
  return (
    <Page title="Recall" subtitle="Every item and dose of a lot" onBack={navigation.goBack}>
      <LotFinder key={lotNo} linkedLotNo={lotNo} />
    </Page>
  );
}

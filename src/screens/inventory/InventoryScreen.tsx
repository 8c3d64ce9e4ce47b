import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, Page, SplitView, useSelectFirstRow } from '../../components/shared';

import { FindByScanSheet } from './components/FindByScanSheet';
import { ItemDetail } from './components/ItemDetail';
import { StockListPane } from './components/StockListPane';
import { useInventoryView } from './hooks/useInventoryView';
import { useStockList } from './hooks/useStockList';

export function InventoryScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [view, change] = useInventoryView();
  const list = useStockList(view.search, view.filters);
  const [scanning, setScanning] = useState(false);

  const isFiltered = view.search !== '' || Object.values(view.filters).some(Boolean);
  useSelectFirstRow({
    rows: list.isStale || list.paging?.isLoading ? undefined : list.rows,
    selectedId: view.itemId,
    onSelect: (itemId) => change({ itemId }),
    filterKey: isFiltered ? JSON.stringify([view.search, view.filters]) : '',
  });

  return (
    <Page
      title="Inventory"
      subtitle={list.summary}
      actions={
        <>
          <Button
            compactOnPhone
            variant="secondary"
            icon="scan"
            label="Scan"
            onPress={() => setScanning(true)}
          />
          <Button
            compactOnPhone
            icon="add"
            label="Receive stock"
            onPress={() => navigate('Receive')}
          />
        </>
      }
    >
      <SplitView
        list={<StockListPane list={list} view={view} onChange={change} />}
        detail={view.itemId ? <ItemDetail key={view.itemId} itemId={view.itemId} /> : null}
        placeholder={{
          icon: 'git-commit-outline',
          title: 'Chain of custody',
          message: 'Each item shows who has held it, with every signature, photo and count.',
        }}
        backLabel="All items"
        onBack={() => change({ itemId: undefined })}
      />
      {scanning && <FindByScanSheet onFound={change} onClose={() => setScanning(false)} />}
    </Page>
  );
}

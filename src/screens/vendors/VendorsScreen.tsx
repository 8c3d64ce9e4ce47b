import type { Vendor } from '@vialtrail/core/contract/directory';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { DirectoryPage, type DirectoryRow } from '../../components/directory/DirectoryPage';
import { RecordCard } from '../../components/directory/RecordCard';
import { StockByDrug } from '../../components/directory/StockByDrug';
import { VendorSheet } from '../../components/directory/VendorSheet';
import { useLedger } from '../../hooks/ledger/useLedger';

function rowOf({ name, registrationNo }: Vendor): DirectoryRow {
  return { icon: 'storefront', title: name, subtitle: registrationNo };
}

export function VendorsScreen(): ReactElement {
  const { vendors } = useLedger();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <DirectoryPage
      title="Vendors"
      subtitle={countText(vendors.size, 'vendor')}
      addLabel="Add vendor"
      searchHint="Name or number"
      empty={{
        icon: 'storefront-outline',
        title: 'No vendors yet',
        message: 'Add the suppliers that you buy from, and any reverse distributor.',
        addLabel: 'Add your first vendor',
      }}
      records={vendors}
      rowOf={rowOf}
      selectedId={selectedId}
      onSelect={setSelectedId}
      renderSheet={(vendor, events) => <VendorSheet vendor={vendor} {...events} />}
      renderDetail={(vendor, onEdit) => (
        <RecordCard
          title={vendor.name}
          subtitle={vendor.address ?? 'No address yet'}
          facts={[
            { label: 'Registration', value: vendor.registrationNo },
            { label: 'Contact role', value: vendor.contactRole },
          ]}
          onEdit={onEdit}
        >
          <StockByDrug heading="On hand from this vendor" by="vendorId" id={vendor.id} />
        </RecordCard>
      )}
    />
  );
}

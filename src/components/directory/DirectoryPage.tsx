import {
  type NavigationProp,
  type RouteProp,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { matcherFor } from '@vialtrail/core/words/search';
import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import {
  Button,
  type EmptyStateProps,
  ListCard,
  Page,
  Row,
  type RowProps,
  SearchField,
  SplitView,
  useSelectFirstRow,
  Card,
  EmptyState,
} from '../shared';

import type { SheetEvents } from './RecordSheet';
import { sortedBy } from './sortedBy';

type Routes = Record<string, { add?: boolean } | undefined>;

export interface DirectoryRow extends RowProps {
  /** Inactive records are listed last. */
  inactive?: boolean;
  /** More text for the search to read. */
  keywords?: string;
}

interface Props<Entry> {
  title: string;
  subtitle: string;
  addLabel: string;
  searchHint: string;
  /** Stand before the Add button. */
  actions?: ReactNode;
  empty: Omit<EmptyStateProps, 'action'> & { addLabel: string };
  records: ReadonlyMap<string, Entry>;
  /** Keep its identity between renders: the list is sorted again when it changes. */
  rowOf: (record: Entry) => DirectoryRow;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
  renderDetail: (record: Entry, onEdit: () => void) => ReactElement;
  renderSheet: (record: Entry | undefined, events: SheetEvents<{ id: string }>) => ReactElement;
}

/** A searchable list beside its detail, with one sheet to add and to edit. */
export function DirectoryPage<Entry extends { id: string }>({
  title,
  subtitle,
  addLabel,
  searchHint,
  actions,
  empty,
  records,
  rowOf,
  selectedId,
  onSelect,
  renderDetail,
  renderSheet,
}: Props<Entry>): ReactElement {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const adding = useRoute<RouteProp<Routes>>().params?.add;
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Entry>();

  const listed = useMemo(() => {
    const rows = [...records.values()].map((record) => ({ id: record.id, ...rowOf(record) }));
    const sorted = sortedBy(rows, (row) => row.title);
    return [...sorted.filter((row) => !row.inactive), ...sorted.filter((row) => row.inactive)];
  }, [records, rowOf]);
  const found = useMemo(() => {
    const matches = matcherFor(search);
    return listed.filter((row) => matches(row.title, row.subtitle, row.keywords));
  }, [listed, search]);

  useSelectFirstRow({ rows: found, selectedId, onSelect, filterKey: search });
  const shown = selectedId ? records.get(selectedId) : undefined;
  const add = (): void => navigation.setParams({ add: true });

  return (
    <Page
      title={title}
      subtitle={subtitle}
      // Links from other tabs can leave unrelated screens in the stack.
      onBack={() => navigation.dispatch(StackActions.popToTop())}
      actions={
        <>
          {actions}
          <Button compactOnPhone icon="add" label={addLabel} onPress={add} />
        </>
      }
    >
      {records.size === 0 ? (
        <Card scroll>
          <EmptyState {...empty} action={{ label: empty.addLabel, icon: 'add', onPress: add }} />
        </Card>
      ) : (
        <SplitView
          backLabel={`All ${title.toLowerCase()}`}
          onBack={() => onSelect(undefined)}
          placeholder={{ icon: empty.icon, title: 'Choose from the list' }}
          detail={
            shown && (
              <Fragment key={shown.id}>{renderDetail(shown, () => setEditing(shown))}</Fragment>
            )
          }
          list={
            <>
              <SearchField placeholder={searchHint} value={search} onChange={setSearch} />
              <ListCard
                scrollKey={search}
                rows={found}
                keyOf={(row) => row.id}
                empty={{ icon: 'search', title: 'Nothing matches', message: 'Try fewer words.' }}
                renderRow={({ id, inactive, keywords, ...row }) => (
                  <Row
                    {...row}
                    pill={inactive ? { label: 'Inactive' } : row.pill}
                    selected={id === selectedId}
                    onPress={() => onSelect(id)}
                  />
                )}
              />
            </>
          }
        />
      )}
      {(adding || editing) &&
        renderSheet(editing, {
          onClose: () => {
            setEditing(undefined);
            navigation.setParams({ add: false });
          },
          onSaved: ({ id }) => {
            if (adding) setSearch('');
            onSelect(id);
          },
        })}
    </Page>
  );
}

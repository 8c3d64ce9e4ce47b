import type { ReportRow } from '@vialtrail/core/contract/reports';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReport } from '../../hooks/reports/useReport';
import { atItem, inCustody, type Place, useOpenPlace } from '../../navigation/places';
import { space } from '../../theme/theme';
import { ListCard } from '../shared';

import { ColumnHeads } from './ColumnCells';
import { ReportHeading, type ReportHeadingProps } from './ReportHeading';
import { ReportSummary } from './ReportSummary';
import { ReportTableRow } from './ReportTableRow';
import { layOutTable } from './tableLayout';

const HEAD: ReportRow = { id: 'column heads' };

function placeOf({ discrepancyId, itemId }: ReportRow): Place | undefined {
  if (discrepancyId) return inCustody({ screen: 'Discrepancies', params: { discrepancyId } });
  return itemId ? atItem(itemId) : undefined;
}

interface Props extends ReportHeadingProps {
  /** For rows that stand for a person. Rows of an item or a discrepancy open it. */
  onOpenPerson?: (staffId: string) => void;
}

/** Any report that the server defines, with its exports. It fills its parent. */
export function ReportView({ onOpenPerson, ...heading }: Props): ReactElement {
  const { overview, rows, ...paged } = useReport(heading.request);
  const openPlace = useOpenPlace();
  const [width, setWidth] = useState(0);
  const room = width / useWindowDimensions().fontScale;
  const layout = useMemo(
    () => layOutTable(overview?.table.columns ?? [], overview?.timeZone ?? 'UTC', room),
    [overview, room],
  );
  const hasHead = layout.fits && rows.length > 0;
  const entries = useMemo(() => (hasHead ? [HEAD, ...rows] : rows), [hasHead, rows]);

  const opener = (row: ReportRow): (() => void) | undefined => {
    const { staffId } = row;
    const place = placeOf(row);
    if (place) return () => openPlace(place);
    return staffId && onOpenPerson ? () => onOpenPerson(staffId) : undefined;
  };

  return (
    <View
      style={styles.fill}
      // A hidden tab has no width, and must not lose its place for that.
      onLayout={({ nativeEvent: { layout: box } }) =>
        box.width > 0 && setWidth(box.width - 2 * space.inset)
      }
    >
      {width > 0 && (
        <ListCard
          rows={entries}
          loading={!overview}
          keyOf={(row) => row.id}
          stickyFirstRow={hasHead}
          renderRow={(row) =>
            row === HEAD ? (
              <ColumnHeads layout={layout} />
            ) : (
              <ReportTableRow layout={layout} row={row} onPress={opener(row)} />
            )
          }
          header={
            <>
              <ReportHeading {...heading} overview={overview} />
              {overview && <ReportSummary overview={overview} width={width} room={room} />}
            </>
          }
          empty={{ icon: 'document-text-outline', title: overview?.table.empty ?? '' }}
          error={paged.error}
          onRetry={paged.refetch}
          onEndReached={paged.loadMore}
          loadingMore={paged.isLoadingMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

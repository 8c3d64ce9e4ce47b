import type { ReportOverview } from '@vialtrail/core/contract/reports';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportRequest } from '../../hooks/reports/useReport';
import { useCsvExport, usePdfExport } from '../../hooks/reports/useReportExport';
import { createWrappingCellStyle, space } from '../../theme/theme';
import { Button, IconButton, Inline, Notice, Stack, Text, useIsWide } from '../shared';

export interface ReportHeadingProps {
  request: ReportRequest;
  /** Stands until the report has loaded. */
  title: string;
  onBack?: () => void;
  /** The controls that change the request. */
  children?: ReactNode;
}

export function ReportHeading({
  request,
  title,
  overview,
  onBack,
  children,
}: ReportHeadingProps & { overview?: ReportOverview }): ReactElement {
  const csv = useCsvExport();
  const pdf = usePdfExport();
  const wide = useIsWide();
  const lastTried = csv.submittedAt > pdf.submittedAt ? csv : pdf;

  return (
    <Stack gap="gap" style={styles.heading}>
      <Inline gap="gap">
        {onBack && <IconButton icon="chevron-back" label="Back to the list" onPress={onBack} />}
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {overview?.title ?? title}
          </Text>
          <Text variant="caption">{overview?.subtitle ?? ' '}</Text>
        </View>
        <Inline>
          <Button
            variant="secondary"
            icon={wide ? 'grid-outline' : undefined}
            label="CSV"
            spokenLabel="Export CSV"
            disabled={!overview}
            busy={csv.isPending}
            onPress={() => overview && csv.mutate({ ...request, fileName: overview.fileName })}
          />
          <Button
            icon={wide ? 'share-outline' : undefined}
            label="PDF"
            spokenLabel="Export PDF"
            disabled={!overview}
            busy={pdf.isPending}
            onPress={() => pdf.mutate(request)}
          />
        </Inline>
      </Inline>
      <Notice tone="red" title="Nothing was exported" message={lastTried.error?.message} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.inset, paddingTop: space.inset },
  words: createWrappingCellStyle(140),
});

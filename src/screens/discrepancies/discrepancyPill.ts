import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { DISCREPANCY_KIND_LABELS } from '@vialtrail/core/words/labels';
import { differenceText } from '@vialtrail/core/words/quantities';

import type { PillProps } from '../../components/shared';

export const RESOLVED_PILL: PillProps = { label: 'Resolved', tone: 'green' };

export function discrepancyPill(discrepancy: Discrepancy, form: DrugForm = 'unit'): PillProps {
  const { status, kind, expected, counted } = discrepancy;
  const isOpen = status === 'open';
  if (kind === 'held') return { label: 'Held action', tone: isOpen ? 'amber' : 'neutral' };
  const label =
    kind === 'count' ? differenceText(expected, counted, form) : DISCREPANCY_KIND_LABELS[kind];
  return { label, tone: isOpen ? 'red' : 'neutral' };
}

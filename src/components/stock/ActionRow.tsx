import { dateIn } from '@vialtrail/core/time';
import { dateText, timeText } from '@vialtrail/core/words/dates';
import type { ActionSummary } from '@vialtrail/core/words/events';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { Row } from '../shared';

import { eventNode } from './eventNode';
import { PENDING_PILL } from './pills';
import { isPending } from './timelineEvents';

interface Props {
  action: ActionSummary;
  onPress?: () => void;
}

export function ActionRow({ action: { lead, headline, byline }, onPress }: Props): ReactElement {
  const { timeZone, policy } = useLedger().company;
  const today = useToday();
  const date = dateIn(timeZone, lead.effectiveAt);
  const { reference } = lead.details;
  return (
    <Row
      {...eventNode(lead)}
      title={headline}
      subtitle={dotted(byline, reference && `${policy.words.reference} ${reference}`)}
      meta={date === today ? timeText(lead.effectiveAt, timeZone) : dateText(date, 'short')}
      pill={isPending(lead) ? PENDING_PILL : undefined}
      onPress={onPress}
    />
  );
}

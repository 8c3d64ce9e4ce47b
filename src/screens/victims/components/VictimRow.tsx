import { agoText } from '@vialtrail/core/words/dates';
import { TRIAGE_LABELS, VICTIM_STATUS_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Row, type RowProps, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { useVictimDoses } from '../hooks/useVictimDoses';
import type { ListedVictim } from '../hooks/useVictimList';
import { TRIAGE_TONES } from '../triageTones';

interface Props extends Pick<RowProps, 'selected' | 'onPress'> {
  victim: ListedVictim;
}

export function VictimRow({ victim, ...row }: Props): ReactElement {
  const { drugs } = useLedger();
  const now = useNow();
  const doses = useVictimDoses(victim.id, victim.doses);
  const heldCount = victim.heldDoses?.length ?? 0;
  const dosesText = dotted(
    [...new Set(doses.map((dose) => drugs.get(dose.drugId)?.name))].join(', '),
    heldCount > 0 && `${countText(heldCount, 'dose')} awaiting review`,
  );

  return (
    <Row
      title={victim.tag}
      subtitle={victim.locationText}
      meta={
        victim.status === 'transported'
          ? VICTIM_STATUS_LABELS.transported
          : agoText(victim.updatedAt, now)
      }
      pill={{ label: TRIAGE_LABELS[victim.triage], tone: TRIAGE_TONES[victim.triage] }}
      {...row}
    >
      {dosesText ? (
        <Text variant="caption" tone="accent">
          {dosesText}
        </Text>
      ) : null}
    </Row>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { Changes } from '@vialtrail/core/custody/decision';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonBar,
  type IconName,
  IconNode,
  Notice,
  Pill,
  Stack,
  Text,
  useIsWide,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useOutbox } from '../../../hooks/outbox/useOutbox';
import { inCustody, useOpenPlace } from '../../../navigation/places';
import type { Parcel } from '../../../sync/outbox/parcel';
import { sizes, space, type Tone } from '../../../theme/theme';
import type { ReceiptPlan } from '../logic/plan';

import { ReceiptItems } from './ReceiptItems';
import { StepPane } from './StepPane';

const STANDINGS: Record<Parcel['status'], { label: string; icon: IconName; tone: Tone }> = {
  recorded: { label: 'Saved on the server', icon: 'checkmark', tone: 'green' },
  waiting: { label: 'Pending sync', icon: 'cloud-upload-outline', tone: 'blue' },
  held: { label: 'Held for review', icon: 'pause', tone: 'amber' },
  refused: { label: 'Refused by the server', icon: 'close', tone: 'red' },
};

/** A held parcel is kept after it leaves the outbox, since its reviewer may have dismissed it. */
function useParcel(workId: string): Parcel | undefined {
  const parcel = useOutbox().parcels.find(({ id }) => id === workId);
  const [heldParcel, setHeldParcel] = useState<Parcel>();
  if (parcel?.status === 'held' && !heldParcel) setHeldParcel(parcel);
  return parcel ?? heldParcel;
}

interface Props {
  workId: string;
  plan: ReceiptPlan;
  changes: Changes;
}

/** What an action changed, and where it has got to. It follows the outbox while it is on screen. */
export function Receipt({ workId, plan, changes }: Props): ReactElement {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const wide = useIsWide();
  const ledger = useLedger();
  const parcel = useParcel(workId);
  const status = parcel?.status ?? 'recorded';
  const { label, icon, tone } = STANDINGS[status];
  const stands = status === 'recorded' || status === 'waiting';
  const opened = changes.discrepancies.filter((discrepancy) => discrepancy.status === 'open');
  const items = changes.items
    .filter((item) => item.openDiscrepancies > 0 || (plan.lists?.(item) ?? true))
    .map((item) => ledger.items.get(item.id) ?? item);
  const hasDiscrepancy = stands && opened.length > 0;

  const review = (discrepancyId?: string): void =>
    openPlace(inCustody({ screen: 'Discrepancies', params: { discrepancyId } }));

  return (
    <StepPane>
      <Stack style={styles.receipt}>
        <Stack gap="sm" role="status" style={styles.head}>
          <IconNode
            icon={hasDiscrepancy ? 'alert' : icon}
            tone={hasDiscrepancy ? 'amber' : tone}
            size={wide ? 72 : 56}
          />
          <Text
            role="heading"
            aria-level={2}
            variant={wide ? 'title' : 'heading'}
            style={styles.centred}
          >
            {stands ? plan.title : 'This is not on the record'}
          </Text>
          {stands && plan.message ? (
            <Text tone="neutral" style={styles.centred}>
              {plan.message}
            </Text>
          ) : null}
          <Pill label={label} tone={tone} />
        </Stack>
        {status === 'waiting' && (
          <Notice message="It is safe on this device, and is sent as soon as the server can be reached." />
        )}
        {status === 'held' && (
          <Notice
            tone="amber"
            title={parcel?.reason?.message}
            message="What was signed is kept. An admin applies or dismisses it under Discrepancies."
            onPress={() => review()}
          />
        )}
        {status === 'refused' && (
          <Notice
            tone="red"
            title={parcel?.reason?.message}
            message="What was signed is kept in the outbox."
            onPress={() => navigation.dispatch(StackActions.replace('Outbox'))}
          />
        )}
        {hasDiscrepancy && (
          <Notice
            tone="amber"
            title={`${countText(opened.length, 'discrepancy', 'discrepancies')} opened`}
            message="The stock is quarantined until an admin resolves it."
            onPress={() => review(opened[0]?.id)}
          />
        )}
        {/* Not in the footer, where a double tap on the last step's button would land. */}
        <ButtonBar isStretched>
          {stands && plan.followUp?.(changes)}
          <Button label="Done" onPress={() => navigation.goBack()} style={styles.done} />
        </ButtonBar>
        {stands && items.length > 0 && <ReceiptItems items={items} discrepancies={opened} />}
      </Stack>
    </StepPane>
  );
}

const styles = StyleSheet.create({
  receipt: {
    alignSelf: 'center',
    marginVertical: 'auto',
    maxWidth: sizes.sheet - space.xxl,
    width: '100%',
  },
  head: { alignItems: 'center' },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  done: { minWidth: 140 },
});

import { useNavigation } from '@react-navigation/native';
import type { Changes } from '@vialtrail/core/custody/decision';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, useIsWide } from '../../../components/shared';
import { space, surfaces } from '../../../theme/theme';
import type { Flow } from '../hooks/useFlow';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import type { Levels } from '../logic/levels';
import type { ActionPlan, FlowStep } from '../logic/plan';

import { NoWitnessNotice } from './NoWitnessNotice';
import { Receipt } from './Receipt';
import { StepRail } from './StepRail';

interface Props extends Pick<ActionPlan, 'title' | 'subtitle' | 'receipt' | 'dirty'> {
  flow: Flow;
  /** The first that is not done shows. */
  steps: FlowStep[];
  levels: Levels;
  /** What saving would change. */
  changes: Changes | null;
}

/** The page of any signed work: the rail, the current step, and in the end the receipt. */
export function FlowFrame({ flow, dirty = false, ...live }: Props): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  useLeaveGuard(flow, dirty);

  // Saved work shows in the ledger at once, and steps worked out from that would come undone.
  const [asSigned, setAsSigned] = useState<typeof live | null>(null);
  if ((flow.stage === 'open') !== (asSigned === null)) setAsSigned(asSigned ? null : live);
  const { title, subtitle, levels, receipt, changes } = asSigned ?? live;
  const steps =
    asSigned?.steps.map((step) => ({
      ...step,
      done: step.done || flow.stage === 'saved',
      reopen: undefined,
    })) ?? live.steps;
  const current = steps.find(({ done }) => !done);

  return (
    <Page hideBanner title={title} subtitle={subtitle} onClose={() => navigation.goBack()}>
      {levels.signatures.length > 1 && <NoWitnessNotice />}
      <View style={wide ? styles.beside : styles.stacked}>
        <StepRail steps={steps} current={current} levels={levels} compact={!wide} />
        <View key={current?.key} role="region" aria-label="Current step" style={styles.pane}>
          {current?.body}
          {flow.stage === 'saved' && changes && (
            <Receipt workId={flow.workId} plan={receipt} changes={changes} />
          )}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row', gap: space.md },
  stacked: { flex: 1, gap: space.sm },
  pane: { ...surfaces.card, flex: 1 },
});

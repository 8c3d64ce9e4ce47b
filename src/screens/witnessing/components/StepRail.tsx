import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, IconNode, SectionHeading, Text } from '../../../components/shared';
import { palette, radii, sizes, space, surfaces } from '../../../theme/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import type { Levels } from '../logic/levels';
import type { FlowStep } from '../logic/plan';

import { LevelList } from './LevelList';

/** With more steps, rows are shorter so that the levels still fit on a landscape tablet. */
const MAX_FULL_HEIGHT_STEPS = 6;

interface Props {
  steps: FlowStep[];
  current: FlowStep | undefined;
  levels: Levels;
  /** A line of nodes above the step, for a phone. */
  compact: boolean;
}

function StepNode({ step, isCurrent }: { step: FlowStep; isCurrent: boolean }): ReactElement {
  if (isCurrent) {
    return (
      <View style={styles.currentNode}>
        <Icon name={step.icon} size={18} color={palette.card} />
      </View>
    );
  }
  if (!step.done) return <IconNode icon={step.icon} tone="neutral" />;
  return step.flagged ? (
    <IconNode icon="alert" tone="amber" />
  ) : (
    <IconNode icon="checkmark" tone="green" />
  );
}

export function StepRail({ steps, current, levels, compact }: Props): ReactElement | null {
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a phone's keyboard, the step needs all the remaining height.
  if (compact && isKeyboardVisible) return null;

  const isDense = !compact && steps.length > MAX_FULL_HEIGHT_STEPS;
  const stops = steps.map((step) => {
    const isCurrent = step === current;
    const summary = step.done ? step.summary : step.preview;
    return (
      <Pressable
        key={step.key}
        role="button"
        aria-label={dotted(`Step: ${step.title}`, summary)}
        aria-current={isCurrent}
        disabled={!step.done || !step.reopen}
        onPress={step.reopen}
        style={({ pressed }) => [
          compact ? styles.dot : styles.stop,
          isDense && styles.dense,
          isCurrent && !compact && styles.current,
          pressed && surfaces.pressed,
        ]}
      >
        <StepNode step={step} isCurrent={isCurrent} />
        {!compact && (
          <View style={styles.words}>
            <Text variant="strong" tone={step.done || isCurrent ? undefined : 'neutral'}>
              {step.title}
            </Text>
            {summary ? (
              <Text variant="caption" maxFontSizeMultiplier={1.3} numberOfLines={isDense ? 1 : 2}>
                {summary}
              </Text>
            ) : null}
          </View>
        )}
        {!compact && step.done && step.reopen && (
          <Text variant="label" tone="accent">
            Edit
          </Text>
        )}
      </Pressable>
    );
  });

  if (compact) {
    return (
      <View>
        <View style={styles.dots}>{stops}</View>
        {Object.values(levels).flat().length > 1 && <LevelList compact levels={levels} />}
      </View>
    );
  }
  return (
    <View style={styles.rail}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrolled}>
        {stops}
        <View style={styles.levels}>
          <SectionHeading title="Four levels" />
          <LevelList levels={levels} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { ...surfaces.card, maxWidth: 320, width: '35%' },
  scrolled: { flexGrow: 1, padding: space.gap },
  stop: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: space.gap,
    minHeight: 64,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
  },
  dense: { minHeight: 54, paddingVertical: space.xs },
  current: { backgroundColor: palette.wash },
  currentNode: {
    alignItems: 'center',
    backgroundColor: palette.accent,
    borderRadius: radii.round,
    height: sizes.node,
    justifyContent: 'center',
    width: sizes.node,
  },
  words: { flex: 1 },
  levels: {
    borderTopColor: palette.line,
    borderTopWidth: 1,
    gap: space.gap,
    marginTop: 'auto',
    paddingHorizontal: space.gap,
    paddingTop: space.gap,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', marginTop: -space.gap },
  dot: {
    alignItems: 'center',
    flexShrink: 1,
    height: sizes.target,
    justifyContent: 'center',
    width: sizes.target,
  },
});

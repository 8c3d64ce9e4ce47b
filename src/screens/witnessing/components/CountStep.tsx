import { capitalised, dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { formNoun, numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Keypad, ListCard, Row, Stack, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space } from '../../../theme/theme';
import type { CountLine, Figures, Question, Round } from '../logic/tally';

import { StepPane } from './StepPane';

const FEW = 3;
const MAX_LINES_WITHOUT_SCROLLING = 6;
/** Ends in the middle of a row, to show that the list scrolls. */
const SCROLLING_LIST_HEIGHT = 415;
/** A longer drug name is set smaller, so that the keypad stays in view. */
const MAX_HEADING_LENGTH = 48;

const WORDS: Record<Round, { title: string; hint: string }> = {
  first: { title: 'Count what you see', hint: 'The record stays hidden until you have counted.' },
  again: { title: 'Count once more', hint: 'That didn’t match the record. Both counts are kept.' },
  byItem: { title: 'Count each one', hint: 'The total is still off. Count by seal or label.' },
};

interface Props {
  question: Question;
  prompt?: string;
  onAnswer: (figures: Figures) => void;
}

/** One round of a blind count. No figure is compared until all of the round's are in. */
export function CountStep({ question, prompt, onAnswer }: Props): ReactElement | null {
  const { round, lines } = question;
  const { items } = useLedger();
  const [figures, setFigures] = useState<Figures>({});
  const [currentKey, setCurrentKey] = useState<string>();
  const [problem, setProblem] = useState<string | null>(null);
  const line = lines.find(({ key }) => key === currentKey) ?? lines[0];
  if (!line) return null;

  const figure = figures[line.key];
  const lineIndex = lines.indexOf(line);
  const uncounted = lines.filter((other) => other !== line && figures[other.key] === undefined);

  const whichOne = ({ itemId, pile }: CountLine): string | undefined => {
    if (round !== 'byItem') return pile && capitalised(pile);
    const item = items.get(itemId);
    return item ? dotted(item.bagSeal, `lot ${item.lotNo}`) : 'The part just taken from stock';
  };
  const enter = (value: number | null): void => {
    setFigures({ ...figures, [line.key]: value ?? undefined });
    setProblem(null);
  };
  // A tray of numbered vials is a long run of ones with a gap in it.
  const repeatFigure = (): void =>
    setFigures({ ...figures, ...Object.fromEntries(uncounted.map(({ key }) => [key, figure])) });
  const goOn = (): void => {
    if (figure === undefined) setProblem('Enter the count, or 0 if there are none.');
    else if (uncounted[0]) setCurrentKey(uncounted[0].key);
    else onAnswer(figures);
  };
  const renderLine = (other: CountLine): ReactElement => {
    const entered = figures[other.key];
    return (
      <Row
        key={other.key}
        title={other.drugName}
        subtitle={dotted(round !== 'byItem' && other.concentration, whichOne(other))}
        value={entered === undefined ? undefined : numberText(entered)}
        selected={other.key === line.key}
        onPress={() => setCurrentKey(other.key)}
      />
    );
  };

  return (
    <StepPane
      title={
        (round === 'first' && (line.pile ? `Count what is ${line.pile}` : prompt)) ||
        WORDS[round].title
      }
      hint={WORDS[round].hint}
      isHintWarning={round !== 'first'}
      problem={problem}
      secondary={
        <>
          {lineIndex > 0 && (
            <Button
              variant="secondary"
              label="Previous"
              onPress={() => setCurrentKey(lines[lineIndex - 1]?.key)}
            />
          )}
          {round === 'byItem' && uncounted.length > FEW && (
            <Button
              variant="secondary"
              label="Same for the rest"
              disabled={figure === undefined}
              onPress={repeatFigure}
            />
          )}
        </>
      }
      primary={{ label: uncounted.length > 0 ? 'Next' : 'Confirm count', onPress: goOn }}
    >
      <View style={styles.columns}>
        <Stack gap="sm" style={styles.keypad}>
          <Text
            role="heading"
            aria-level={3}
            variant={drugLabel(line).length > MAX_HEADING_LENGTH ? 'strong' : 'heading'}
            style={styles.centred}
          >
            {drugLabel(line)}
          </Text>
          {lines.length > 1 && (
            <Text variant="caption" style={styles.centred}>
              {dotted(whichOne(line), `${lineIndex + 1} of ${lines.length}`)}
            </Text>
          )}
          <Keypad
            key={line.key}
            label={dotted(`Count of ${drugLabel(line)}`, whichOne(line))}
            unit={formNoun(line.form)}
            value={figure ?? null}
            onChange={enter}
            onSubmit={goOn}
          />
        </Stack>
        {lines.length > MAX_LINES_WITHOUT_SCROLLING ? (
          <View style={[styles.lines, styles.scrollingLines]}>
            <ListCard
              rows={lines}
              activeKey={line.key}
              keyOf={({ key }) => key}
              renderRow={renderLine}
              empty={{ title: 'Nothing to count' }}
            />
          </View>
        ) : (
          lines.length > 1 && (
            <Card flush style={styles.lines}>
              {lines.map(renderLine)}
            </Card>
          )
        )}
      </View>
    </StepPane>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  keypad: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
  lines: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
  scrollingLines: { height: SCROLLING_LIST_HEIGHT },
  centred: { textAlign: 'center' },
});

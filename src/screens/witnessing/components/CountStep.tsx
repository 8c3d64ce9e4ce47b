import { capitalised, dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { formNoun, numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Keypad, ListCard, Row, Stack, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space } from '../../../theme/theme';
import type { CountLine, Figures, Question, Round } from '../logic/tally';

import { StepPane } from './StepPane';

const FEW = 3;
const LINES_IN_VIEW = 7;
const LINE_HEIGHT = 63;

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
  const { fontScale } = useWindowDimensions();
  const [figures, setFigures] = useState<Figures>({});
  const [currentKey, setCurrentKey] = useState<string>();
  const [problem, setProblem] = useState<string | null>(null);
  const line = lines.find(({ key }) => key === currentKey) ?? lines[0];
  if (!line) return null;

  const figure = figures[line.key];
  const place = lines.indexOf(line);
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
          {place > 0 && (
            <Button
              variant="secondary"
              label="Previous"
              onPress={() => setCurrentKey(lines[place - 1]?.key)}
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
          <Text role="heading" aria-level={3} variant="heading" style={styles.centred}>
            {drugLabel(line)}
          </Text>
          {lines.length > 1 && (
            <Text variant="caption" style={styles.centred}>
              {dotted(whichOne(line), `${place + 1} of ${lines.length}`)}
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
        {lines.length > 1 && (
          <View
            style={[
              styles.lines,
              { height: Math.min(lines.length, LINES_IN_VIEW) * LINE_HEIGHT * fontScale + 2 },
            ]}
          >
            <ListCard
              rows={lines.map((other) => ({ ...other, entered: figures[other.key] }))}
              keyOf={({ key }) => key}
              renderRow={({ entered, ...other }) => (
                <Row
                  title={other.drugName}
                  subtitle={dotted(round !== 'byItem' && other.concentration, whichOne(other))}
                  value={entered === undefined ? undefined : numberText(entered)}
                  selected={other.key === line.key}
                  onPress={() => setCurrentKey(other.key)}
                />
              )}
              empty={{ title: 'Nothing to count' }}
            />
          </View>
        )}
      </View>
    </StepPane>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  keypad: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
  lines: { flexBasis: 260, flexGrow: 1 },
  centred: { textAlign: 'center' },
});

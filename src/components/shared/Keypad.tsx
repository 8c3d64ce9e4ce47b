import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, space, surfaces, textStyles } from '../../theme/theme';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { Text } from './Text';

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['Clear', '0', 'Delete'],
];

interface Props {
  /** Names the figure for a screen reader. */
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
  /** What is counted, such as "vials". */
  unit?: string;
  /** Enter on a hardware keyboard. */
  onSubmit?: () => void;
}

export function Keypad({ label, value, onChange, unit, onSubmit }: Props): ReactElement {
  const digits = String(value ?? '');
  const enter = (next: string): void => {
    if (next === '') onChange(null);
    else if (/^\d+$/.test(next) && Number(next) <= LIMITS.quantity) onChange(Number(next));
  };
  const press = (key: string): void => {
    if (key === 'Clear') enter('');
    else enter(key === 'Delete' ? digits.slice(0, -1) : digits + key);
  };

  return (
    <View style={styles.keypad}>
      <View style={styles.display}>
        {/* A real input takes a hardware keyboard's digits; the on-screen keyboard stays down. */}
        <BareInput
          autoFocus
          aria-label={label}
          inputMode="none"
          showSoftInputOnFocus={false}
          caretHidden
          placeholder="–"
          value={digits}
          onChangeText={enter}
          onSubmitEditing={() => onSubmit?.()}
          style={styles.figure}
        />
        {unit ? (
          <Text variant="caption" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
      {KEYS.map((keys) => (
        <View key={keys[0]} style={styles.keys}>
          {keys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={key}
              onPress={() => press(key)}
              style={({ pressed }) => [styles.key, pressed && styles.pressed]}
            >
              {key === 'Delete' ? (
                <Icon name="backspace-outline" size={28} />
              ) : (
                <Text variant={key === 'Clear' ? 'strong' : 'title'}>{key}</Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', gap: space.sm, maxWidth: 380, width: '100%' },
  display: { ...surfaces.well, paddingVertical: space.sm },
  figure: { ...textStyles.figure, minHeight: 56, textAlign: 'center' },
  unit: { textAlign: 'center' },
  keys: { flexDirection: 'row', gap: space.sm },
  key: {
    ...surfaces.control,
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: 64,
  },
  pressed: { backgroundColor: palette.wash, borderColor: palette.accent },
});

import { LIMITS } from '@vialtrail/core/limits';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette } from '../../theme/theme';

import { BareInput } from './BareInput';
import { IconButton } from './Button';
import { inputBoxStyle } from './Field';
import { Icon } from './Icon';

interface Props {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  label?: string;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  label = 'Search',
  onSubmit,
  style,
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputBoxStyle({ focused }), styles.box, !focused && styles.resting, style]}>
      <Icon name="search" color={palette.muted} />
      <BareInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.code}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && (
        <IconButton
          variant="quiet"
          icon="close-circle"
          label="Clear"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  resting: { borderColor: palette.line },
  clear: { marginVertical: -1 },
});

import { createContext, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Inline } from './Stack';
import { useIsWide } from './useIsWide';

export const StretchButtonsContext = createContext(false);

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** Full width on a tablet too. */
  isStretched?: boolean;
}

/** A footer's buttons: right-aligned on a tablet, and full width on a phone. */
export function ButtonBar({ isStretched = false, style, children }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Inline gap="gap" style={[styles.bar, style]}>
      <StretchButtonsContext value={isStretched || !wide}>{children}</StretchButtonsContext>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end' },
});

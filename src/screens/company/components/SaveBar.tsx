import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Text } from '../../../components/shared';

/** A page's footer, where a failure stays in view however far the form is scrolled. */
export function SaveBar({
  failure,
  ...button
}: ButtonProps & { failure: string | null }): ReactElement {
  return (
    <>
      {failure ? (
        <Text role="alert" variant="strong" tone="red" style={styles.failure}>
          {failure}
        </Text>
      ) : null}
      <Button icon="checkmark" {...button} />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexShrink: 1 },
});

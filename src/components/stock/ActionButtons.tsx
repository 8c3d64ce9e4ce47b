import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, Button, IconButton, Inline, useIsWide } from '../shared';

import type { Offers } from './offers';

export function ActionButtons({
  buttons,
  more,
  subject,
}: Offers & { subject: string }): ReactElement {
  const [showingMore, setShowingMore] = useState(false);
  const wide = useIsWide();
  const MoreButton = buttons.length > 0 ? IconButton : Button;
  const [primary, ...secondaries] = buttons;
  return (
    <Inline>
      {primary && (
        <Button
          label={primary.label}
          icon={primary.icon}
          onPress={primary.onPress}
          style={wide || secondaries.length === 0 ? styles.grow : styles.ownLine}
        />
      )}
      {/* These wrap as one group, so that the menu button is never alone on a line. */}
      <Inline style={[styles.group, { flexGrow: secondaries.length }]}>
        {secondaries.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={onPress}
            style={styles.grow}
          />
        ))}
        {more.length > 0 && (
          <MoreButton
            variant="secondary"
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => setShowingMore(true)}
          />
        )}
      </Inline>
      {showingMore && (
        <ActionSheet
          title={`More for ${subject}`}
          actions={more}
          onClose={() => setShowingMore(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  group: { maxWidth: '100%' },
  ownLine: { width: '100%' },
});

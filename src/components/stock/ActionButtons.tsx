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
  return (
    <Inline>
      {buttons.map(({ label, icon, onPress }, index) =>
        index === 0 ? (
          <Button
            key={label}
            label={label}
            icon={icon}
            onPress={onPress}
            style={wide ? styles.grow : styles.ownLine}
          />
        ) : (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={onPress}
            style={styles.grow}
          />
        ),
      )}
      {more.length > 0 && (
        <MoreButton
          variant="secondary"
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setShowingMore(true)}
        />
      )}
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
  ownLine: { width: '100%' },
});

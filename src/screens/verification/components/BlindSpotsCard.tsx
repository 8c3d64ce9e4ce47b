import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row } from '../../../components/shared';

const BLIND_SPOTS = {
  'A false entry': 'It shows what was signed, not that the signers told the truth.',
  'Changes since the last checkpoint':
    'The database’s owner could rewrite those events, or add new ones.',
  'An old backup, or a stolen server secret':
    'Only a checkpoint code that you kept elsewhere shows these.',
  'Edits outside the chain of custody':
    'Names, victims, kits, loss cases, the diversion review and the activity log.',
  'An edited result on this screen':
    'For an inspection, verify again while the investigator watches.',
};

export function BlindSpotsCard(): ReactElement {
  return (
    <Card flush heading="What it cannot detect" style={styles.card}>
      {Object.entries(BLIND_SPOTS).map(([title, subtitle]) => (
        <Row key={title} title={title} subtitle={subtitle} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});

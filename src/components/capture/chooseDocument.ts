import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '../shared';

/** Any type may be picked: devices label CSV files in many ways, and the server names what is wrong. */
export function chooseDocument(
  onChosen: (file: { uri: string; name: string }) => void,
): Promise<void> {
  return getDocumentAsync().then(
    ({ assets }) => assets?.[0] && onChosen(assets[0]),
    () => showToast('That file didn’t open. Save it to this device and try again.', 'red'),
  );
}

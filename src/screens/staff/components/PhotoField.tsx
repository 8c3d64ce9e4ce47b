import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoCapture } from '../../../components/capture/usePhotoCapture';
import { StaffPhoto } from '../../../components/directory/StaffPhoto';
import { Button, Field, Inline } from '../../../components/shared';
import type { Picture } from '../../../device/device';

interface Props {
  photoUrl: string | null;
  onCapture: (photo: Picture) => void;
  onRemove: () => void;
}

export function PhotoField({ photoUrl, onCapture, onRemove }: Props): ReactElement {
  const { openCamera, openLibrary, busy, failure } = usePhotoCapture(onCapture);
  return (
    <Inline gap="md">
      <StaffPhoto size={96} person={{ name: 'this person', photoUrl }} />
      <Field
        optional
        label="Photo"
        hint="Shown for picture ID when they sign."
        error={failure}
        style={styles.sources}
      >
        <Inline>
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Camera"
            disabled={busy}
            onPress={() => openCamera('back')}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label="Library"
            disabled={busy}
            onPress={openLibrary}
          />
          {photoUrl !== null && (
            <Button variant="quiet" label="Remove photo" disabled={busy} onPress={onRemove} />
          )}
        </Inline>
      </Field>
    </Inline>
  );
}

const styles = StyleSheet.create({
  sources: { flex: 1 },
});

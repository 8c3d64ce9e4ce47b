import type { ReactElement } from 'react';

import { Entrance } from './components/Entrance';
import { SignOutButton } from './components/SignOutButton';

export function FieldAccountScreen(): ReactElement {
  return (
    <Entrance
      title="Use the field app"
      message="This app is for administrators, and yours is a field account. The same user ID and password work in the field app. To sign or witness on this device, just show your badge."
    >
      <SignOutButton variant="primary" />
    </Entrance>
  );
}

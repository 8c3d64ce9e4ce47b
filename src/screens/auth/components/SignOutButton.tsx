import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/shared';
import { useSignOut } from '../../../hooks/session/useSignOut';

export function SignOutButton({ variant = 'quiet' }: Pick<ButtonProps, 'variant'>): ReactElement {
  return <Button variant={variant} label="Sign out" onPress={useSignOut()} />;
}

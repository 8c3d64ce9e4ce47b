import type { ReactElement } from 'react';

import { useSyncStatus } from '../hooks/ledger/useSyncStatus';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { FieldAccountScreen } from '../screens/auth/FieldAccountScreen';
import { FirstLoadScreen } from '../screens/auth/FirstLoadScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CompanySetupScreen } from '../screens/company/CompanySetupScreen';
import { useSession } from '../store/session';

import { SignedInNavigator } from './SignedInNavigator';

// One element, so that a change of connection does not render the navigator again.
const APP = <SignedInNavigator />;

/** Shows the first thing that stands between this person and the app. */
export function Gate(): ReactElement {
  const { account, mustChangePassword } = useSession();
  const { ready } = useSyncStatus();

  if (!account) return <SignInScreen />;
  if (account.role !== 'admin') return <FieldAccountScreen />;
  if (mustChangePassword) return <ChangePasswordScreen />;
  if (!account.companyId) return <CompanySetupScreen />;
  return ready ? APP : <FirstLoadScreen />;
}

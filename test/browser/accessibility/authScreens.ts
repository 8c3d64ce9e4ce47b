import { createFirstAdmin } from '../../../server/src/staff/create';
import { enrolPerson } from '../../../server/test/support/agency';
import { button } from '../steps/witnessing';
import { checkAccessibility } from '../support/axe';
import { openApp, signIn } from '../support/tablet';

import { checkSheet, findButton, type ScreenChecks } from './checks';

/** Each check starts and ends signed out. */
export const AUTH_SCREENS: ScreenChecks = {
  async SignInScreen(page) {
    await openApp(page);
    await button(page, 'Sign in').click();
    await checkAccessibility(page.getByText('Enter your password'));
    await checkSheet(findButton(page, 'Server'));
  },
  async FieldAccountScreen(page, { custody }) {
    await signIn(page, custody.medic);
    await checkAccessibility(page.getByText('Use the field app'));
    await button(page, 'Sign out').click();
  },
  async ChangePasswordScreen(page, { server }) {
    const { userId, temporaryPassword } = await createFirstAdmin(server, 'First Admin');
    await signIn(page, { userId, password: temporaryPassword });
    await checkAccessibility(page.getByText('Choose your password'));
    await button(page, 'Sign out').click();
  },
  async CompanySetupScreen(page, { server }) {
    await signIn(page, await enrolPerson(server.url, await createFirstAdmin(server, 'New Admin')));
    await page.getByRole('radio', { name: 'Fire department' }).click();
    await checkAccessibility(page.getByText('Start with these'));
    await checkSheet(findButton(page, 'Headquarters time zone'));
    await button(page, 'Sign out').click();
    await button(page, 'Discard').click();
  },
  async FirstLoadScreen(page, { custody }) {
    await page.route('**/working-set*', (route) => route.abort());
    await signIn(page, custody.admin);
    await checkAccessibility(button(page, 'Retry'));
    await button(page, 'Sign out').click();
    await page.unrouteAll();
  },
};

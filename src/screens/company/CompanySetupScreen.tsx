import type { Setup } from '@vialtrail/core/contract/setups';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Columns } from '../../components/directory/Columns';
import {
  askToDiscard,
  Button,
  Card,
  EmptyState,
  Page,
  Text,
  useFormFields,
} from '../../components/shared';
import { useCompanySetup } from '../../hooks/company/useCompany';
import { useSignOut } from '../../hooks/session/useSignOut';

import { ProfileFields } from './components/ProfileFields';
import { SaveBar } from './components/SaveBar';
import { SetupChoice } from './components/SetupChoice';
import { StarterLists } from './components/StarterLists';
import { profileProblems, toProfile } from './profile';
import { allStarters, hasStarters, NO_STARTERS } from './starters';

const BLANK = {
  name: '',
  licenseNo: '',
  deaNumber: '',
  address: '',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  reportTime: '07:00',
  starters: NO_STARTERS,
};

const NO_SETUP_TEXT = {
  title: 'Start with a typical setup',
  message: 'Choose your kind of organization to see suggested units and drugs.',
};

const NO_STARTERS_TEXT = {
  title: 'Start with empty lists',
  message: 'A checklist on the Dashboard leads you through units, staff, vendors and drugs.',
};

export function CompanySetupScreen(): ReactElement {
  const form = useFormFields(BLANK);
  const [setup, setSetup] = useState<Setup | null>(null);
  const creation = useCompanySetup();
  const signOut = useSignOut();

  const save = (): void => {
    if (!form.check(profileProblems(form.values))) return;
    const company = { ...toProfile(form.values), setup: setup?.id, starters: form.values.starters };
    creation.mutate(company, { onError: form.fail });
  };
  const leave = async (): Promise<void> => {
    if (!form.dirty || (await askToDiscard())) await signOut();
  };

  return (
    <Page
      scroll
      hideBanner
      title="Company setup"
      subtitle="You can change it all later"
      actions={<Button variant="quiet" label="Sign out" onPress={leave} />}
      footer={
        <>
          {!setup && !form.failure && (
            <Text variant="caption" style={styles.note}>
              With no kind chosen, you start as “Something else”.
            </Text>
          )}
          <SaveBar
            label="Create company"
            failure={form.failure}
            busy={creation.isPending}
            onPress={save}
          />
        </>
      }
    >
      <Columns>
        <Card flush heading="What kind of organization is it?" style={styles.level}>
          <SetupChoice
            value={setup}
            onChange={(chosen) => {
              setSetup(chosen);
              form.change({ starters: allStarters(chosen) });
            }}
          />
        </Card>
        <Card heading="Your company" style={styles.level}>
          <ProfileFields field={form.field} />
        </Card>
      </Columns>
      {setup && hasStarters(allStarters(setup)) ? (
        <StarterLists setup={setup} {...form.field('starters')} />
      ) : (
        <Card flush style={styles.level}>
          <EmptyState icon="list-outline" {...(setup ? NO_STARTERS_TEXT : NO_SETUP_TEXT)} />
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1 },
  note: { flexShrink: 1 },
});

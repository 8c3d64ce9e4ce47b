import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, type ButtonProps, Page, SplitView } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { CustodyRoutes } from '../../navigation/routes';

import { DoseList, type DoseView } from './components/DoseList';
import { DosePane } from './components/DosePane';

export function DosesScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<CustodyRoutes, 'Doses'>): ReactElement {
  const { navigate } = useNavigation();
  const { company, doses } = useLedger();
  const { capabilities } = company.policy;
  const onlyFills = capabilities.includes('dispensing') && !capabilities.includes('doses');

  const unsettled = useMemo(() => {
    const oldestFirst = [...doses.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    return {
      owed: oldestFirst.filter(({ owed }) => owed > 0),
      incomplete: oldestFirst.filter(({ missing }) => missing.length > 0),
    };
  }, [doses]);
  const { owed, incomplete } = unsettled;
  const [firstView] = useState<DoseView>(
    (['owed', 'incomplete'] as const).find((view) => unsettled[view].length > 0) ?? 'all',
  );
  const view = params?.view ?? firstView;
  const hasViews = !onlyFills || doses.size > 0 || view !== 'all';

  const selectedId = params?.doseId;
  const select = (doseId?: string): void => navigation.setParams({ doseId });
  const action: ButtonProps = onlyFills
    ? { label: 'Dispense', icon: 'add', onPress: () => navigate('Dispense') }
    : { label: 'Record dose', icon: 'add', onPress: () => navigate('RecordDose') };

  return (
    <Page
      title={onlyFills ? 'Fills' : 'Doses'}
      subtitle={
        dotted(
          owed.length > 0 && `${numberText(owed.length)} with waste owed`,
          incomplete.length > 0 && `${numberText(incomplete.length)} incomplete`,
        ) || (onlyFills ? 'Typed and imported' : 'All accounted for')
      }
      onBack={navigation.goBack}
      actions={
        <>
          {capabilities.includes('fillImport') && (
            <Button
              compactOnPhone
              variant="secondary"
              icon="document-attach-outline"
              label="Import"
              onPress={() => navigation.navigate('FillImport')}
            />
          )}
          <Button compactOnPhone {...action} />
        </>
      }
    >
      <SplitView
        list={
          <DoseList
            view={view}
            onView={
              hasViews
                ? (chosen) => navigation.setParams({ view: chosen, doseId: undefined })
                : undefined
            }
            unsettled={unsettled}
            selectedId={selectedId}
            onSelect={select}
            action={action}
          />
        }
        detail={selectedId ? <DosePane key={selectedId} doseId={selectedId} /> : null}
        placeholder={
          onlyFills
            ? {
                icon: 'receipt-outline',
                title: 'Fill details',
                message: 'See a fill’s record, or return it to stock if it was not picked up.',
              }
            : {
                icon: 'medkit-outline',
                title: 'Dose details',
                message: 'See what was given and wasted, and complete the paperwork.',
              }
        }
        backLabel={onlyFills ? 'All fills' : 'All doses'}
        onBack={() => select()}
      />
    </Page>
  );
}

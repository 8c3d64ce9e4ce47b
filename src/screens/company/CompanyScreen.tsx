import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LIMITS } from '@vialtrail/core/limits';
import {
  CAPABILITIES,
  type Capability,
  PANELS,
  PAPERWORK_FIELDS,
  UNIT_TYPES,
} from '@vialtrail/core/vocabulary';
import {
  CAPABILITY_LABELS,
  panelLabels,
  paperworkLabels,
  UNIT_TYPE_LABELS,
} from '@vialtrail/core/words/labels';
import { capitalised } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Columns } from '../../components/directory/Columns';
import { RhythmField } from '../../components/directory/RhythmField';
import { toggled } from '../../components/directory/toggled';
import { useLeaveQuestion } from '../../components/directory/useLeaveQuestion';
import {
  askToDiscard,
  Card,
  Chip,
  Field,
  FieldRow,
  Inline,
  NumberField,
  Page,
  Stack,
  SwitchRow,
  TextField,
} from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { SettingsRoutes } from '../../navigation/routes';

import { ProfileFields } from './components/ProfileFields';
import { SaveBar } from './components/SaveBar';
import { TickList } from './components/TickList';
import { useCompanyForm } from './hooks/useCompanyForm';

const WORD = { autoCapitalize: 'none', maxLength: LIMITS.code } as const;

const CAPABILITY_HINTS: Record<Capability, string> = {
  kits: 'Several drugs travel under one seal',
  checkOut: 'Crews sign stock out, and back in',
  numberedVials: 'Each vial is tracked by its own number',
  unsealedStock: 'For shelves and cabinets',
  hospitalRestock: 'A hospital replaces what a crew used',
  doses: 'Record each dose, and witness its waste',
  dispensing: 'Record each fill, with a back-count',
  fillImport: 'From your dispensing system’s file',
  parLevels: 'See what is low, with a pick list',
};

export function CompanyScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'Company'>): ReactElement {
  const { words } = useLedger().company.policy;
  const { field, change, values, dirty, failure, saving, save } = useCompanyForm();
  useLeaveQuestion(dirty, askToDiscard);
  const hasKits = values.capabilities.includes('kits');

  return (
    <Page
      scroll
      title="Company"
      subtitle="Your profile, and how you work"
      onBack={navigation.popToTop}
      footer={
        dirty && <SaveBar label="Save changes" failure={failure} busy={saving} onPress={save} />
      }
    >
      <Columns>
        <Stack>
          <Card heading="Profile" aside="Printed on federal records">
            <ProfileFields field={field} />
          </Card>
          <Card heading="Counts">
            <SwitchRow
              label="A count needs a witness"
              hint="Transfers, waste and breakage always do."
              {...field('countNeedsWitness')}
            />
            {hasKits && (
              <RhythmField
                label={`${capitalised(words.kits)} are counted`}
                hint="Each unit has its own schedule, under Units."
                {...field('kitCountEveryHours')}
              />
            )}
          </Card>
          <Card heading="Doses">
            <NumberField
              label="A remainder must be wasted within"
              malformedValue={null}
              suffix="hours"
              {...field('wasteDueHours')}
            />
            <Field label="A dose record is incomplete without">
              <TickList
                all={PAPERWORK_FIELDS}
                labels={paperworkLabels(words)}
                {...field('dosePaperwork')}
              />
            </Field>
          </Card>
          <Card heading="Your terms">
            {hasKits && (
              <FieldRow>
                <TextField {...WORD} label="Your word for a kit" {...field('kit')} />
                <TextField {...WORD} label="Plural" {...field('kits')} />
              </FieldRow>
            )}
            <TextField
              {...WORD}
              label="Your name for a dose’s reference number"
              {...field('reference')}
            />
          </Card>
        </Stack>
        <Stack>
          <Card heading="Features" aside="Turning one off keeps its records">
            <TickList
              all={CAPABILITIES}
              labels={CAPABILITY_LABELS}
              hints={CAPABILITY_HINTS}
              {...field('capabilities')}
            />
          </Card>
          <Card heading="Dashboard panels" aside="Shown in this order">
            <TickList ordered all={PANELS} labels={panelLabels(words)} {...field('panels')} />
          </Card>
          <Card heading="Unit types" aside="Listed first for a new unit">
            <Inline>
              {UNIT_TYPES.map((type) => {
                const selected = values.unitTypes.includes(type);
                return (
                  <Chip
                    key={type}
                    label={UNIT_TYPE_LABELS[type]}
                    selected={selected}
                    icon={selected ? 'checkmark' : undefined}
                    onPress={() =>
                      change({ unitTypes: toggled(values.unitTypes, type, !selected) })
                    }
                  />
                );
              })}
            </Inline>
          </Card>
        </Stack>
      </Columns>
    </Page>
  );
}

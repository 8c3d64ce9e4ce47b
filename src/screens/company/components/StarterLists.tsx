import type { Starters } from '@vialtrail/core/contract/company';
import type { Setup } from '@vialtrail/core/contract/setups';
import { SCHEDULE_LABELS, UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted, drugLabel, midSentence } from '@vialtrail/core/words/phrases';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Columns } from '../../../components/directory/Columns';
import { rhythmText } from '../../../components/directory/RhythmField';
import { toggled } from '../../../components/directory/toggled';
import { Button, Card, CheckRow, Notice, SectionHeading, Stack } from '../../../components/shared';
import { allStarters, hasStarters, NO_STARTERS, withoutHomelessKits } from '../starters';

interface Props {
  setup: Setup;
  value: Starters;
  onChange: (starters: Starters) => void;
}

export function StarterLists({ setup, value: ticked, onChange }: Props): ReactElement {
  const anyTicked = hasStarters(ticked);

  const tickOf = (
    list: keyof Starters,
    key: string,
  ): { value: boolean; onChange: (on: boolean) => void } => ({
    value: ticked[list].includes(key),
    onChange: (on) =>
      onChange(withoutHomelessKits(setup, { ...ticked, [list]: toggled(ticked[list], key, on) })),
  });
  const contentsOf = (par: Record<string, number>): string =>
    setup.drugs
      .filter(({ key }) => key in par)
      .map(({ key, name }) => `${par[key]} ${midSentence(name)}`)
      .join(', ');

  return (
    <Card
      heading="Start with these"
      aside={
        <Button
          variant="quiet"
          label={anyTicked ? 'Skip all' : 'Select all'}
          onPress={() => onChange(anyTicked ? NO_STARTERS : allStarters(setup))}
        />
      }
    >
      <Notice
        tone="amber"
        message="These are common strengths, not reviewed by a pharmacist. Check each drug against your own packaging."
      />
      <Columns>
        <Stack>
          <Stack gap="xs">
            <SectionHeading title="Units" />
            {setup.units.map(({ key, name, type, countEveryHours }) => (
              <CheckRow
                key={key}
                label={name}
                hint={dotted(
                  UNIT_TYPE_LABELS[type],
                  countEveryHours !== null && `counted ${midSentence(rhythmText(countEveryHours))}`,
                )}
                {...tickOf('units', key)}
              />
            ))}
          </Stack>
          {setup.kits.length > 0 && (
            <Stack gap="xs">
              <SectionHeading title={capitalised(setup.policy.words.kits)} />
              {setup.kits.map(({ key, name, homeUnit, par }) => (
                <CheckRow
                  key={key}
                  label={name}
                  hint={contentsOf(par)}
                  disabled={!ticked.units.includes(homeUnit)}
                  {...tickOf('kits', key)}
                />
              ))}
            </Stack>
          )}
        </Stack>
        <Stack gap="xs">
          <SectionHeading title="Drugs" />
          {setup.drugs.map((drug) => (
            <CheckRow
              key={drug.key}
              label={drugLabel(drug)}
              hint={dotted(SCHEDULE_LABELS[drug.schedule], formNoun(drug.form))}
              {...tickOf('drugs', drug.key)}
            />
          ))}
        </Stack>
      </Columns>
    </Card>
  );
}

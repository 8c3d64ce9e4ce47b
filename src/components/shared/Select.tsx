import { matcherFor } from '@vialtrail/core/words/search';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { Choice } from './Chips';
import { type FieldProps, PickerField } from './Field';
import { ListCard } from './ListCard';
import { EmptyState } from './ListStates';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 7;

interface ChoiceProps<Value> {
  options: readonly Choice<Value>[];
  value?: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  /** What to do when there are no options at all. */
  emptyMessage?: string;
  /** Offered under the options, such as "Add a vendor". */
  action?: ButtonProps;
}

interface SelectProps<Value> extends ChoiceProps<Value>, FieldProps {
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value>({
  options,
  value,
  onChange,
  emptyMessage,
  action,
  ...field
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          emptyMessage={emptyMessage}
          action={action}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  emptyMessage,
  action,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const found = useMemo(() => {
    const matches = matcherFor(search);
    return options.filter((option) => matches(option.label, option.detail));
  }, [options, search]);
  const searchable = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = (option: Choice<Value>, key?: number): ReactElement => (
    <Row
      key={key}
      title={option.label}
      subtitle={option.detail}
      selected={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );
  const footer = action && (
    <Button
      variant="secondary"
      {...action}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} fill={searchable} footer={footer}>
      {searchable ? (
        <>
          <SearchField placeholder="Search" value={search} onChange={setSearch} />
          <ListCard
            scrollKey={search}
            rows={found}
            keyOf={(option) => String(option.value)}
            renderRow={(option) => renderOption(option)}
            empty={{ icon: 'search', title: 'Nothing matches', message: 'Try fewer words.' }}
          />
        </>
      ) : (
        <Card flush>
          {options.map(renderOption)}
          {options.length === 0 && (
            <EmptyState title="Nothing to choose from" message={emptyMessage} />
          )}
        </Card>
      )}
    </Sheet>
  );
}

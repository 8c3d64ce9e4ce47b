import type { FillError, FillsImported } from '@vialtrail/core/contract/fills';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { ListCard, Notice } from '../../../components/shared';

import { FillErrorRow } from './FillErrorRow';

interface Props {
  outcome: FillsImported;
  signedFor: number;
  /** The rows that the preview had already set aside. */
  unread: FillError[];
  onLink: (ndc: string) => void;
}

export function ImportedFills({ outcome, signedFor, unread, onLink }: Props): ReactElement {
  const { imported } = outcome;
  const errors = [...outcome.errors, ...unread];
  const overtaken = signedFor - imported - outcome.errors.length;

  return (
    <>
      <Notice
        tone="green"
        title={`${countText(imported, 'fill')} imported`}
        message={
          overtaken > 0
            ? `The record allowed for ${numberText(overtaken)} more while you were signing.`
            : 'Saved on the server.'
        }
      />
      <ListCard
        heading={errors.length > 0 ? 'Fix these, then import the file again' : undefined}
        rows={errors}
        keyOf={({ line }) => String(line)}
        renderRow={(error) => <FillErrorRow error={error} onLink={onLink} />}
        empty={{
          icon: 'checkmark-done',
          tone: 'green',
          title: 'No row had an error',
          message: 'Each fill is listed under Fills, on the Custody tab.',
        }}
      />
    </>
  );
}

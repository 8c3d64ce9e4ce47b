import { packKey } from '@vialtrail/core/codes/catalogue';
import { readPackCode, scannedText } from '@vialtrail/core/codes/gs1';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { Scanner } from '../capture/Scanner';
import { Button, Field, Sheet } from '../shared';

import { CountLine } from './CountLine';

interface Props {
  drugForm: DrugForm;
  value: Drug['barcodes'];
  onChange: (packs: Drug['barcodes']) => void;
  error?: string;
}

export function BarcodeEditor({ drugForm, value: packs, onChange, error }: Props): ReactElement {
  const [scanning, setScanning] = useState<{ problem?: string } | null>(null);

  const add = (scan: string): void => {
    // Only the product's number is kept: the lot and expiry belong to one pack.
    const gtin = readPackCode(scan)?.gtin;
    const code = gtin ?? scannedText(scan);
    if (!gtin && /^(\(01\)|\d{12})/.test(code)) {
      setScanning({ problem: 'That barcode is damaged or mistyped. Try it again.' });
    } else if (packs.some((pack) => packKey(pack.code) === packKey(code))) {
      setScanning({ problem: 'This drug already has that code.' });
    } else {
      onChange([...packs, { code, packCount: null }]);
      setScanning(null);
    }
  };

  return (
    <Field
      optional
      label="Package barcodes"
      hint="A tray and its vials have different codes. You can also link one when you receive it."
      error={error}
    >
      {packs.map((pack) => (
        <CountLine
          key={pack.code}
          label={pack.code}
          placeholder="How many"
          malformedValue={0}
          suffix={`${formNoun(drugForm)} per pack`}
          value={pack.packCount}
          onChange={(packCount) =>
            onChange(packs.map((each) => (each === pack ? { ...pack, packCount } : each)))
          }
          onRemove={() => onChange(packs.filter((each) => each !== pack))}
        />
      ))}
      <Button
        variant="secondary"
        icon="barcode-outline"
        label="Add a barcode"
        onPress={() => setScanning({})}
      />
      {scanning && (
        <Sheet title="Scan the pack" onClose={() => setScanning(null)}>
          <Scanner
            compact
            label="Barcode or NDC"
            error={scanning.problem}
            onScan={({ code }) => add(code)}
          />
        </Sheet>
      )}
    </Field>
  );
}

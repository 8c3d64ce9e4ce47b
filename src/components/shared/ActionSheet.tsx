import type { ReactElement } from 'react';

import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  hint?: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card flush>
        {actions.map(({ label, hint, icon, onPress }) => (
          <Row
            key={label}
            chevron
            icon={icon}
            title={label}
            subtitle={hint}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

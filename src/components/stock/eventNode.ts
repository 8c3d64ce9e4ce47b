import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { EventType } from '@vialtrail/core/vocabulary';

import type { Tone } from '../../theme/theme';
import type { IconName } from '../shared';

interface EventNode {
  icon: IconName;
  tone: Tone;
}

const NODES: Record<EventType, EventNode> = {
  received: { icon: 'download', tone: 'green' },
  transfer_out: { icon: 'navigate', tone: 'blue' },
  transfer_in: { icon: 'swap-horizontal', tone: 'blue' },
  administered: { icon: 'pulse', tone: 'green' },
  dispensed: { icon: 'receipt', tone: 'green' },
  wasted: { icon: 'trash', tone: 'amber' },
  broken: { icon: 'flash', tone: 'amber' },
  lost: { icon: 'help-circle', tone: 'red' },
  expired: { icon: 'time', tone: 'amber' },
  count: { icon: 'eye', tone: 'green' },
  seal_replaced: { icon: 'lock-open', tone: 'accent' },
  split: { icon: 'git-branch', tone: 'accent' },
  packed: { icon: 'briefcase', tone: 'accent' },
  disposed: { icon: 'exit', tone: 'neutral' },
  amended: { icon: 'create', tone: 'neutral' },
  resolved: { icon: 'checkmark-done', tone: 'accent' },
};

export function eventNode({ type, flags, details }: CustodyEvent): EventNode {
  const doubted = flags.includes('count_mismatch') || details.suspectTampering;
  return doubted ? { icon: 'alert-circle', tone: 'red' } : NODES[type];
}

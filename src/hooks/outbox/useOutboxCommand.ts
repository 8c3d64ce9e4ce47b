import { useMutation } from '@tanstack/react-query';

import type { Outbox } from '../../sync/outbox/outbox';
import { useServices } from '../useServices';

type Command = (outbox: Pick<Outbox, 'send' | 'takeOver' | 'resend' | 'discard'>) => Promise<void>;

/** A write that fails shows as the outbox's own `full`. */
export function useOutboxCommand(command: Command): { onPress: () => void; busy: boolean } {
  const { outbox } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => command(outbox) });
  return { onPress: () => mutate(), busy: isPending };
}

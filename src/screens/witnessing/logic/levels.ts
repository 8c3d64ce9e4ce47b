import type { FlowState } from './flowState';
import type { Progress } from './progress';

/** For each of the four levels, whether each thing that it needs has been given. */
export type Levels = Record<'scans' | 'count' | 'photos' | 'signatures', boolean[]>;

export function levelsOf(progress: Progress, { seals }: FlowState, count: boolean[]): Levels {
  const { required, toScan, actor, witness } = progress;
  const parts = witness ? [actor, witness] : [actor];
  const stockIds = [...new Set([...Object.keys(seals), ...toScan.map(({ id }) => id)])];
  const sealScans = stockIds.map((id) => id in seals);
  const badges = parts.filter(({ person, draft }) => !person || draft.badge);
  return {
    scans: [
      ...(required.seal && sealScans.length === 0 ? [false] : sealScans),
      ...badges.map(({ person }) => person !== undefined),
    ],
    count,
    photos: required.photos ? parts.map(({ draft }) => draft.photo !== undefined) : [],
    signatures: parts.map(({ draft }) => draft.signature !== undefined),
  };
}

// The steps that gather what the rules require.
import type { Flow } from '../hooks/useFlow';
import type { ActionPlan, FlowStep } from '../logic/plan';
import type { PlannedPart, Progress } from '../logic/progress';
import { signerOf } from '../logic/signers';
import { getCommonSealWord } from '../logic/stock';
import {
  countVerdict,
  type Figures,
  getAllMatchText,
  mismatchesIn,
  nextQuestion,
  type Round,
} from '../logic/tally';

import { BadgeStep } from './BadgeStep';
import { CountStep } from './CountStep';
import { SealStep } from './SealStep';
import { SignStep } from './SignStep';

export function sealStep(flow: Flow, { toScan }: Progress): FlowStep | null {
  const stocks = toScan.filter(({ id }) => id !== flow.openedWith);
  const [first, second] = stocks;
  if (!first) return null;
  const awaited = stocks.filter(({ id }) => !flow.seals[id]);
  const sealWord = getCommonSealWord(stocks);
  return {
    key: 'seals',
    title: second ? `Scan the ${sealWord}s` : `Scan the ${sealWord}`,
    icon: 'scan',
    summary: second ? getAllMatchText(stocks.length, `${sealWord}s`) : `${first.seal} matches`,
    done: awaited.length === 0,
    body: <SealStep flow={flow} awaited={awaited} />,
  };
}

const isOff = ({ counts }: Progress): boolean =>
  counts.some(({ counted, balance }) => counted !== balance);

export function countStep(flow: Flow, progress: Progress, plan: ActionPlan): FlowStep | null {
  const { required, expected, counts, countsFirst, witness } = progress;
  if (!required.count) return null;
  const question = nextQuestion(expected, flow.tally);
  const answer = (round: Round, figures: Figures): void =>
    flow.update((state) => {
      const tally = { ...state.tally, [round]: { ...state.tally[round], ...figures } };
      return { tally, mismatches: mismatchesIn(expected, tally) };
    });

  return {
    key: 'count',
    title: witness && !countsFirst ? `${witness.role} counts` : 'Count',
    icon: 'eye',
    summary: countVerdict(counts),
    done: counts.length > 0,
    flagged: isOff(progress),
    body: question && (
      <CountStep
        key={question.round}
        question={question}
        prompt={plan.count?.prompt}
        onAnswer={(figures) => answer(question.round, figures)}
      />
    ),
  };
}

function save(flow: Flow, progress: Progress, plan: ActionPlan): void {
  const actor = signerOf(progress.actor);
  if (!actor) return;
  const witness = progress.witness ? signerOf(progress.witness) : undefined;
  const signed = [progress.actor, progress.witness]
    .flatMap((part) => [part?.draft.signature, part?.draft.photo])
    .filter((picture) => picture !== undefined);
  const at = new Date().toISOString();
  void flow.save(
    { kind: 'action', body: { id: flow.workId, at, actor, witness, entries: progress.entries } },
    [...signed, ...(plan.pictures ?? [])],
  );
}

export function signerStep(
  flow: Flow,
  progress: Progress,
  plan: ActionPlan,
  part: PlannedPart,
): FlowStep {
  const { party, person, draft } = part;
  const { photos } = progress.required;
  const isLast = part === (progress.witness ?? progress.actor);
  const seesCount = isLast || progress.countsFirst;
  return {
    key: party,
    title: `${part.role} signs`,
    icon: 'create',
    summary: person?.name,
    // Until there are entries, the signer may still depend on which stock is chosen.
    preview: progress.entries.length > 0 ? person?.name : undefined,
    done: !isLast && draft.confirmed === true && (!photos || draft.photo !== undefined),
    reopen: () => flow.changeSigner(party, { confirmed: false }),
    body: person ? (
      <SignStep
        flow={flow}
        part={part}
        person={person}
        needsPhoto={photos}
        warning={
          seesCount && isOff(progress)
            ? 'This count differs from the record, so the stock will be quarantined for review.'
            : null
        }
        confirmLabel={isLast ? plan.confirmLabel : undefined}
        onConfirm={() =>
          isLast ? save(flow, progress, plan) : flow.changeSigner(party, { confirmed: true })
        }
        onSomeoneElse={
          person.id === part.plan.expectedId
            ? undefined
            : () => flow.setSigner(party, { awaitsBadge: true })
        }
      />
    ) : (
      <BadgeStep flow={flow} part={part} />
    ),
  };
}

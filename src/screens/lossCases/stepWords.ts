import type { LossStep } from '@vialtrail/core/lossCases/steps';

export const STEP_WORDS: Record<LossStep, Record<'action' | 'how' | 'done' | 'hint', string>> = {
  notice: {
    action: 'Mark notice sent',
    how: 'To your DEA field division',
    done: 'Written notice sent',
    hint: 'Who it went to, and how',
  },
  form106: {
    action: 'Mark Form 106 filed',
    how: 'On the DEA’s website',
    done: 'Form 106 filed',
    hint: 'The DEA’s reference, and any police report number',
  },
  notSignificant: {
    action: 'Not significant',
    how: 'Closes the case with your name and reason',
    done: 'Judged not significant',
    hint: 'Weigh the quantity against your business, the drug, who had access, and any pattern of losses.',
  },
};

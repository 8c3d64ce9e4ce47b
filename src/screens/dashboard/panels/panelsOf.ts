import type { Panel } from '@vialtrail/core/vocabulary';
import { panelLabels } from '@vialtrail/core/words/labels';

import { heldByLeavers, needsAttention } from './attentionPanels';
import { incompleteDoses, wasteOwed } from './dosePanels';
import { kits, kitsOut } from './kitPanels';
import type { Outlook, PanelContent, TitledPanel } from './panel';
import { awaitingDisposal, belowPar, countsDue, scheduleTwoBalances } from './stockPanels';

const CONTENTS: Record<Panel, (outlook: Outlook) => PanelContent> = {
  kits,
  kitsOut,
  wasteOwed,
  incompleteDoses,
  countsDue,
  belowPar,
  scheduleTwoBalances,
  awaitingDisposal,
};

export function panelsOf(outlook: Outlook): TitledPanel[] {
  const { panels, words } = outlook.ledger.company.policy;
  const titles = panelLabels(words);
  const shown = [...new Set(panels)].map((panel) => ({
    title: titles[panel],
    ...CONTENTS[panel](outlook),
  }));
  if (shown.length === 0) shown.push({ title: 'Needs attention', ...needsAttention(outlook) });
  // The lead panel stays first. After it, those with nothing to report go last.
  const [lead] = shown;
  const isQuiet = (panel: TitledPanel): boolean => panel !== lead && panel.total === 0;
  shown.sort((a, b) => Number(isQuiet(a)) - Number(isQuiet(b)));

  const leavers = { title: 'Held by people who left', ...heldByLeavers(outlook) };
  return leavers.total > 0 ? [leavers, ...shown] : shown;
}

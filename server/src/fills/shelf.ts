import type { Drug } from '@vialtrail/core/contract/directory';
import type { FillRow } from '@vialtrail/core/contract/fills';
import type { Item } from '@vialtrail/core/contract/stock';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { groupBy } from '@vialtrail/core/stock/balances';
import { type Draw, type Drawing, drawUnits } from '@vialtrail/core/stock/drawing';
import { findRecall } from '@vialtrail/core/stock/recalls';
import { dateIn } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { quantityText } from '@vialtrail/core/words/quantities';

import type { Book } from './book';

/** One drug's bottles, as an import draws them down. */
export class Shelf {
  private readonly bottles: Item[];
  private readonly timeZone: string;
  /** The last day on which the book was known to match every bottle. */
  private readonly countedOn: string | undefined;
  private readonly writeOffs: { date: string; qty: number }[];

  constructor(
    readonly drug: Drug,
    { bottles, corrections, timeZone }: Book,
  ) {
    const isOfDrug = ({ drugId }: { drugId: string }): boolean => drugId === drug.id;
    this.timeZone = timeZone;
    this.bottles = bottles.filter(isOfDrug).map((bottle) => ({ ...bottle }));
    const [countedAt] = this.bottles.map((bottle) => bottle.lastGoodCountAt).sort();
    this.countedOn = countedAt && dateIn(timeZone, countedAt);
    this.writeOffs = [...groupBy(corrections.filter(isOfDrug), ({ date }) => date)]
      .map(([date, ofDay]) => ({ date, qty: -ofDay.reduce((sum, { delta }) => sum + delta, 0) }))
      .filter(({ qty }) => qty > 0);
  }

  /** Why the balance may allow for this fill already, so that deducting it would take it twice. */
  countAfter({ fillDate, qty }: FillRow): string | null {
    // A fill has no time of day. It came after that day's count unless the shortage is near its size.
    const writeOff = this.writeOffs.find(
      (taken) => taken.date > fillDate || (taken.date === fillDate && taken.qty * 2 >= qty),
    );
    if (writeOff) {
      return `It may be in the ${quantityText(writeOff.qty, this.drug.form)} written off after a count on ${dateText(writeOff.date)}`;
    }
    return this.countedOn && fillDate < this.countedOn
      ? 'Every bottle of this drug has been counted or received since'
      : null;
  }

  private isRecalledOn(date: string, { lotNo }: Item): boolean {
    const recall = findRecall(this.drug, lotNo);
    return recall !== undefined && dateIn(this.timeZone, recall.recalledAt) <= date;
  }

  /**
   * Takes the fill if there is enough: what a count found missing first, then by earliest expiry.
   * Lots recalled by `fillDate` sort last and are not excluded, since the fill has already happened.
   */
  take({ fillDate, qty }: FillRow): Drawing {
    const inDate = this.bottles.filter(({ expiry }) => !isPastExpiry(expiry, fillDate));
    const missing = (bottle: Item): number =>
      bottle.openDiscrepancies > 0 ? Math.max(0, bottle.qtyUnits - bottle.lastCountedQty) : 0;
    const explained = drawUnits(qty, inDate, missing);
    const recalled = inDate.filter((bottle) => this.isRecalledOn(fillDate, bottle));
    const rest = drawUnits(
      explained.lacking,
      [...inDate.filter((bottle) => !recalled.includes(bottle)), ...recalled],
      (bottle) => bottle.qtyUnits - missing(bottle),
    );
    if (rest.lacking > 0) return { draws: [], lacking: rest.lacking };

    const draws = [...groupBy([...explained.draws, ...rest.draws], ({ item }) => item)].map(
      ([item, parts]): Draw => ({ item, qty: parts.reduce((sum, part) => sum + part.qty, 0) }),
    );
    for (const draw of draws) draw.item.qtyUnits -= draw.qty;
    return { draws, lacking: 0 };
  }
}

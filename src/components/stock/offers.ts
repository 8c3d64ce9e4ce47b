import type { SheetAction } from '../shared';

const MOST_BUTTONS = 3;

/** False or undefined where it does not apply. */
export type Offer = SheetAction | false | undefined;

export interface Offers {
  buttons: SheetAction[];
  more: SheetAction[];
}

/** The first few common offers become buttons, and the rest go in a menu. */
export function arrangeOffers(common: Offer[], rare: Offer[]): Offers {
  const offered = (offers: Offer[]): SheetAction[] => offers.flatMap((offer) => offer || []);
  return {
    buttons: offered(common).slice(0, MOST_BUTTONS),
    more: [...offered(common).slice(MOST_BUTTONS), ...offered(rare)],
  };
}

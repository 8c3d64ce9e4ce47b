/** Wrong in itself, so it is refused however it arrives. */
const INVALID = {
  witness_required: 'A witness must sign this',
  witness_is_actor: 'Witness must be another person',
  badge_required: "Scan each signer's badge",
  photo_required: 'Take a photo of each signer',
  evidence_reused: 'Each signature and photo must be taken for this action, by its own signer',
  seal_required: 'Scan the seal',
  count_required: 'Count what is in the bag',
  reason_required: 'Give a reason',
  quantity_required: 'Enter a quantity of at least 1',
  amount_required: 'Enter the amount that the witness sees',
  remainder_takes_no_units: "Record a dose's remainder and whole units as separate entries",
  dose_of_other_stock: 'That dose was drawn from other stock',
  amount_already_stated: 'An amount that is on the record cannot be changed',
  nothing_to_amend: 'Change at least one detail',
  vendor_required: 'Choose the other party',
  destination_required: 'Choose another unit or person to receive it',
  custodian_must_sign: 'The new custodian must be one of the signers',
  too_many_entries: 'That is too much for one action. Do it in parts, such as one drug at a time',
  id_in_use: 'That id is already in use',
  already_resolved: 'This discrepancy is already resolved',
  recount_required: 'The record has moved since that count. Count again',
  choice_required: 'Choose whether to apply or dismiss the held action',
  admin_required: 'Only an admin can sign this',
  account_must_sign: 'You can only send what you signed yourself',
  not_your_stock: 'This stock is not held by a signer or their unit',
  not_found: 'That record was not found',
} as const;

/** It may have been right when it was signed, so it is held if it was queued, and else refused. */
const OUTDATED = {
  below_zero: 'That is more than the record holds',
  amount_exceeded: 'That is more than was drawn up and is not yet accounted for',
  split_takes_all: 'A split must leave something behind. Transfer the whole item instead',
  wrong_seal: "Seal doesn't match",
  seal_used: 'That seal has been used before',
  signer_inactive: 'A signer is no longer active',
  badge_replaced: "That is not the signer's current badge",
  destination_inactive: 'The receiving unit, kit or person is no longer active',
  wrong_destination: 'This stock was sent somewhere else',
  kit_incomplete: 'This must cover everything in the kit. Unpack an item to handle it alone',
  kit_elsewhere: 'The kit is not at the same unit',
  already_packed: 'The item is already in a kit',
  not_packed: 'The item is not in a kit',
  dose_unknown: 'That dose is not on the record, or is still awaiting review',
  fill_repeated: 'That fill is already on the record',
} as const;

/** The device and the record disagree about the stock, so it is always held. */
const CLASHES = {
  holder_changed: 'The item has changed hands',
  item_quarantined: 'The item is quarantined',
  item_expired: 'The item is expired',
  item_empty: 'Nothing is left of the item',
  item_in_transit: 'The item is in transit',
  item_not_in_transit: 'The item is no longer in transit',
  before_last_resolution: 'The balance was corrected after this was signed',
  sent_by_another: 'Another account sent this from the device',
} as const;

const MESSAGES = { ...INVALID, ...OUTDATED, ...CLASHES };

export type ClashCode = keyof typeof CLASHES;
export type ObjectionCode = keyof typeof OUTDATED | ClashCode;
export type RefusalCode = keyof typeof MESSAGES;

export interface Refusal {
  code: RefusalCode;
  message: string;
  status: 403 | 404 | 409 | 422;
  /** The item at fault, where one is. */
  itemId?: string;
}

const STATUSES: Partial<Record<RefusalCode, Refusal['status']>> = {
  admin_required: 403,
  account_must_sign: 403,
  not_your_stock: 403,
  not_found: 404,
  already_resolved: 409,
};

export function isClash(code: RefusalCode): boolean {
  return code in CLASHES;
}

/** No review can wave these through: the book would not add up. */
export function isImpossible(code: RefusalCode): boolean {
  return [
    'below_zero',
    'amount_exceeded',
    'split_takes_all',
    'dose_unknown',
    'kit_elsewhere',
    'fill_repeated',
  ].includes(code);
}

export function refusal(
  code: RefusalCode,
  about: Partial<Pick<Refusal, 'itemId' | 'message'>> = {},
): Refusal {
  return {
    code,
    message: about.message ?? MESSAGES[code],
    status: STATUSES[code] ?? 422,
    itemId: about.itemId,
  };
}

class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** Ends the decision that is running under `unlessRefused`. */
export function refuse(...reason: Parameters<typeof refusal>): never {
  throw new Refused(refusal(...reason));
}

export function found<Row>(row: Row | undefined, what: string): Row {
  return row ?? refuse('not_found', { message: `That ${what} was not found` });
}

export function unlessRefused<Result>(
  decide: () => Result,
): Result | { outcome: 'refused'; refusal: Refusal } {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refused) return { outcome: 'refused', refusal: error.refusal };
    throw error;
  }
}

import type { Policy } from '../contract/company';
import type {
  Capability,
  Cause,
  DiscrepancyKind,
  DisposalMethod,
  DrugForm,
  EventFlag,
  EventType,
  ItemState,
  NotificationKind,
  OrderType,
  Panel,
  PaperworkField,
  ReceiptSource,
  Role,
  Schedule,
  Triage,
  UnitType,
  VictimStatus,
} from '../vocabulary';

import { capitalised } from './phrases';

/** A table of labels as the options of a picker, in the table's order. */
export function choicesOf<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const ROLE_LABELS: Record<Role, string> = { admin: 'Administrator', field: 'Field staff' };

export const UNIT_TYPE_LABELS: Record<UnitType, string> = {
  station: 'Station',
  ambulance: 'Ambulance',
  hospital: 'Hospital',
  pharmacy: 'Pharmacy',
  hq: 'Headquarters',
  vault: 'Vault or safe',
  engine: 'Engine',
  vehicle: 'Vehicle',
  cabinet: 'Cabinet',
  shelf: 'Shelf',
};

export const SCHEDULE_LABELS: Record<Schedule, string> = {
  II: 'Schedule II',
  III: 'Schedule III',
  IV: 'Schedule IV',
  V: 'Schedule V',
};

export const DRUG_FORM_LABELS: Record<DrugForm, string> = {
  unit: 'Units',
  vial: 'Vials',
  ampule: 'Ampules',
  syringe: 'Syringes',
  bag: 'Bags',
  tablet: 'Tablets',
  capsule: 'Capsules',
  patch: 'Patches',
  film: 'Films',
  mL: 'mL of liquid',
};

export const ITEM_STATE_LABELS: Record<ItemState, string> = {
  in_stock: 'In stock',
  in_transit: 'In transit',
  quarantined: 'Quarantined',
  expired: 'Expired',
  used: 'Used',
  wasted: 'Wasted',
  broken: 'Broken',
  lost: 'Lost',
  disposed: 'Disposed of',
};

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  received: 'Received',
  transfer_out: 'Released',
  transfer_in: 'Accepted',
  administered: 'Given',
  dispensed: 'Dispensed',
  wasted: 'Wasted',
  broken: 'Broken',
  lost: 'Lost',
  expired: 'Expired',
  count: 'Counted',
  seal_replaced: 'Resealed',
  split: 'Split',
  packed: 'Packed',
  disposed: 'Disposed of',
  amended: 'Amended',
  resolved: 'Resolved',
};

export const EVENT_FLAG_LABELS: Record<EventFlag, string> = {
  queued: 'Recorded offline',
  clock_ahead: 'Device clock ran ahead',
  clock_reset: 'Device clock was reset',
  applied_after_review: 'Applied after review',
  for_absent_custodian: 'Custodian was absent',
  seal_typed: 'Seal typed',
  actor_badge_typed: 'Signer’s badge typed',
  witness_badge_typed: 'Second signer’s badge typed',
  actor_photo_from_library: 'Signer’s photo from library',
  witness_photo_from_library: 'Second signer’s photo from library',
  count_mismatch: 'Count didn’t match',
  seal_mismatch: 'Seal didn’t match',
  incomplete: 'Paperwork was missing',
  not_own_stock: 'From another holder’s stock',
  from_quarantined_stock: 'From quarantined stock',
  from_expired_stock: 'From expired stock',
  short_delivery: 'Delivery came short',
  self_resolved: 'Resolved by someone involved',
};

export const RECEIPT_SOURCE_LABELS: Record<ReceiptSource, string> = {
  vendor: 'From a vendor',
  opening_balance: 'Opening balance',
  hospital_restock: 'Hospital restock',
  return_to_stock: 'Return to stock',
};

export const DISPOSAL_METHOD_LABELS: Record<DisposalMethod, string> = {
  reverse_distributor: 'Reverse distributor',
  return_to_vendor: 'Return to vendor',
  other_registrant: 'Another registrant',
  destroyed: 'Destroyed',
};

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  standing: 'Standing order',
  verbal: 'Verbal order',
};

/** What a dose record can lack. The company has its own word for the reference. */
export function paperworkLabels(words: Policy['words']): Record<PaperworkField | 'amount', string> {
  return {
    amount: 'Amount given',
    reference: capitalised(words.reference),
    orderNo: 'Order number',
    patientRef: 'Patient reference',
    authorisedBy: 'Authorized by',
    orderType: 'Order type',
  };
}

export const DISCREPANCY_KIND_LABELS: Record<DiscrepancyKind, string> = {
  count: 'Count didn’t match',
  tampering: 'Suspected tampering',
  receipt: 'Seal used before',
  held: 'Action held for review',
};

export const CAUSE_LABELS: Record<Cause, string> = {
  unexplained: 'Unexplained',
  miscount: 'Miscount',
  recording_error: 'Recording error',
  theft: 'Theft',
};

export const TRIAGE_LABELS: Record<Triage, string> = {
  red: 'Red',
  yellow: 'Yellow',
  green: 'Green',
  black: 'Black',
};

export const TRIAGE_MEANINGS: Record<Triage, string> = {
  red: 'Immediate',
  yellow: 'Delayed',
  green: 'Minor',
  black: 'Expectant or deceased',
};

export const VICTIM_STATUS_LABELS: Record<VictimStatus, string> = {
  active: 'Active',
  transported: 'Transported',
  closed: 'Closed',
};

export const CAPABILITY_LABELS: Record<Capability, string> = {
  kits: 'Sealed boxes, pouches and kits',
  checkOut: 'Check-out and return each shift',
  numberedVials: 'Numbered vials',
  unsealedStock: 'Unsealed stock with labels',
  hospitalRestock: 'Restock from a hospital',
  doses: 'Doses and waste owed',
  dispensing: 'Dispensing by prescription',
  fillImport: 'Import of fills',
  parLevels: 'Par levels and restocking',
};

export function panelLabels(words: Policy['words']): Record<Panel, string> {
  return {
    kits: capitalised(words.kits),
    kitsOut: `${capitalised(words.kits)} out`,
    wasteOwed: 'Waste owed',
    incompleteDoses: 'Incomplete dose records',
    countsDue: 'Counts due',
    belowPar: 'Below par',
    scheduleTwoBalances: 'Schedule II balances',
    awaitingDisposal: 'Awaiting disposal',
  };
}

export const NOTIFICATION_KIND_LABELS: Record<NotificationKind, string> = {
  discrepancy: 'New discrepancy',
  daily_report: 'Daily report',
  expiry: 'Expiring stock',
  seal_mismatch: 'Seal didn’t match',
  count_abandoned: 'Count abandoned after a mismatch',
  transit_overdue: 'Transfer not accepted',
  waste_overdue: 'Waste overdue',
  hospital_restock: 'Hospital restock',
  loss_case: 'Theft or loss case',
};

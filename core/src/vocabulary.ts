// The enum values of the wire contract. They live outside it so that the app can list them without zod.

export const ROLES = ['admin', 'field'] as const;
export type Role = (typeof ROLES)[number];

export const UNIT_TYPES = [
  'station',
  'ambulance',
  'hospital',
  'pharmacy',
  'hq',
  'vault',
  'engine',
  'vehicle',
  'cabinet',
  'shelf',
] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

export const SCHEDULES = ['II', 'III', 'IV', 'V'] as const;
export type Schedule = (typeof SCHEDULES)[number];

/** The thing that is counted. */
export const DRUG_FORMS = [
  'unit',
  'vial',
  'ampule',
  'syringe',
  'bag',
  'tablet',
  'capsule',
  'patch',
  'film',
  'mL',
] as const;
export type DrugForm = (typeof DRUG_FORMS)[number];

export const AMOUNT_UNITS = ['mcg', 'mg', 'g', 'mL'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export const END_STATES = ['used', 'wasted', 'broken', 'lost', 'disposed'] as const;
export type EndState = (typeof END_STATES)[number];

export const ITEM_STATES = [
  'in_stock',
  'in_transit',
  'quarantined',
  'expired',
  ...END_STATES,
] as const;
export type ItemState = (typeof ITEM_STATES)[number];

export const EVENT_TYPES = [
  'received',
  'transfer_out',
  'transfer_in',
  'administered',
  'dispensed',
  'wasted',
  'broken',
  'lost',
  'expired',
  'count',
  'seal_replaced',
  'split',
  'packed',
  'disposed',
  'amended',
  'resolved',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_FLAGS = [
  'queued',
  'clock_ahead',
  'clock_reset',
  'applied_after_review',
  'for_absent_custodian',
  'seal_typed',
  'actor_badge_typed',
  'witness_badge_typed',
  'actor_photo_from_library',
  'witness_photo_from_library',
  'count_mismatch',
  'seal_mismatch',
  'incomplete',
  'not_own_stock',
  'from_quarantined_stock',
  'from_expired_stock',
  'short_delivery',
  'self_resolved',
] as const;
export type EventFlag = (typeof EVENT_FLAGS)[number];

export const RECEIPT_SOURCES = [
  'vendor',
  'opening_balance',
  'hospital_restock',
  'return_to_stock',
] as const;
export type ReceiptSource = (typeof RECEIPT_SOURCES)[number];

export const DISPOSAL_METHODS = [
  'reverse_distributor',
  'return_to_vendor',
  'other_registrant',
  'destroyed',
] as const;
export type DisposalMethod = (typeof DISPOSAL_METHODS)[number];

export const ORDER_TYPES = ['standing', 'verbal'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

/** What a company can require on a dose record. */
export const PAPERWORK_FIELDS = [
  'reference',
  'orderNo',
  'patientRef',
  'authorisedBy',
  'orderType',
] as const;
export type PaperworkField = (typeof PAPERWORK_FIELDS)[number];

export const DISCREPANCY_KINDS = ['count', 'tampering', 'receipt', 'held'] as const;
export type DiscrepancyKind = (typeof DISCREPANCY_KINDS)[number];

export const CAUSES = ['unexplained', 'miscount', 'recording_error', 'theft'] as const;
export type Cause = (typeof CAUSES)[number];

export const TRIAGES = ['red', 'yellow', 'green', 'black'] as const;
export type Triage = (typeof TRIAGES)[number];

export const VICTIM_STATUSES = ['active', 'transported', 'closed'] as const;
export type VictimStatus = (typeof VICTIM_STATUSES)[number];

/** What the screens offer. The ledger accepts every entry type from every company. */
export const CAPABILITIES = [
  'kits',
  'checkOut',
  'numberedVials',
  'unsealedStock',
  'hospitalRestock',
  'doses',
  'dispensing',
  'fillImport',
  'parLevels',
] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const PANELS = [
  'kits',
  'kitsOut',
  'wasteOwed',
  'incompleteDoses',
  'countsDue',
  'belowPar',
  'scheduleTwoBalances',
  'awaitingDisposal',
] as const;
export type Panel = (typeof PANELS)[number];

export const NOTIFICATION_KINDS = [
  'discrepancy',
  'daily_report',
  'expiry',
  'seal_mismatch',
  'count_abandoned',
  'transit_overdue',
  'waste_overdue',
  'hospital_restock',
  'loss_case',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const DELETED_USER = 'deleted user';

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScheduleGroup } from '@vialtrail/core/records/schedules';
import type { ItemState, ReceiptSource } from '@vialtrail/core/vocabulary';

/** React Navigation wants an index signature, which a mapped type has and an interface lacks. */
type Routes<List> = { [Name in keyof List]: List[Name] };

export type CustodyRoutes = Routes<{
  CustodyHome: undefined;
  Discrepancies: { discrepancyId?: string } | undefined;
  Kits: { kitId?: string } | undefined;
  Counts: { placeId?: string } | undefined;
  Restock: { unitId?: string } | undefined;
  Doses: { view?: 'owed' | 'incomplete' | 'all'; doseId?: string } | undefined;
  FillImport: undefined;
  Disposal: undefined;
  Recall: { lotNo?: string } | undefined;
}>;

export type ReportsRoutes = Routes<{
  ReportsHome: { report?: string; date?: string; schedule?: ScheduleGroup } | undefined;
  LossCases: { caseId?: string } | undefined;
  Verification: undefined;
  DiversionReview: undefined;
}>;

export type SettingsRoutes = Routes<{
  SettingsHome: undefined;
  Staff: { staffId?: string; add?: boolean } | undefined;
  StaffImport: undefined;
  Units: { add?: boolean } | undefined;
  Vendors: { add?: boolean } | undefined;
  Drugs: { add?: boolean } | undefined;
  Company: undefined;
  Activity: undefined;
}>;

export type TabRoutes = Routes<{
  Dashboard: undefined;
  Inventory:
    { itemId?: string; state?: ItemState; expiringSoon?: boolean; drugId?: string } | undefined;
  Custody: NavigatorScreenParams<CustodyRoutes> | undefined;
  Victims: { victimId?: string } | undefined;
  Reports: NavigatorScreenParams<ReportsRoutes> | undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
}>;

/** The stock that a flow starts on. Without it, the flow starts with a scan. */
export interface StockTarget {
  itemId?: string;
  kitId?: string;
}

export type RootRoutes = Routes<{
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Outbox: undefined;
  Alerts: undefined;
  Receive: { source?: ReceiptSource } | undefined;
  Transfer: (StockTarget & { purpose?: 'checkOut' | 'checkIn' }) | undefined;
  AcceptTransfer: { itemIds: string[]; takeBack?: boolean };
  RecordLoss: (StockTarget & { type?: 'wasted' | 'broken' | 'expired' | 'lost' }) | undefined;
  ReplaceSeal: (StockTarget & { found?: { code: string; typed: boolean } }) | undefined;
  Resolve: { discrepancyId: string; heldAction?: 'apply' | 'dismiss' };
  Count: (StockTarget & { unitId?: string; drugId?: string }) | undefined;
  Split: StockTarget | undefined;
  PackKit: { kitId: string; mode: 'fillToPar' | 'pack' | 'unpack' };
  SendRestock: { fromUnitId: string; toUnitIds: string[] };
  RecordDose: (StockTarget & { doseId?: string }) | undefined;
  WasteRemainder: { doseId: string };
  Amend: { itemId: string; doseId?: string };
  Dispense: StockTarget | undefined;
  ReturnFill: { doseId: string };
  ConfirmExpiry: { itemIds: string[] };
  Dispose: { itemIds: string[]; recall?: boolean };
}>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes route types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}

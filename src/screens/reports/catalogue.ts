import type { IconName } from '../../components/shared';
import type { ReportsRoutes } from '../../navigation/routes';
import type { Tone } from '../../theme/theme';

interface Listing {
  title: string;
  subtitle: string;
  icon: IconName;
}

export interface ReportListing extends Listing {
  /** As the route's `report` parameter names it. */
  key: string;
  path: string;
}

export const USAGE: ReportListing = {
  key: 'usage',
  path: '/reports/daily',
  title: 'Daily usage, loss and expiry',
  subtitle: 'Totals for each day and drug',
  icon: 'bar-chart',
};
export const ACTIVITY: ReportListing = {
  key: 'activity',
  path: '/reports/activity',
  title: 'All activity',
  subtitle: 'Every signed entry',
  icon: 'list',
};
export const DAILY_REPORTS: ReportListing = {
  key: 'daily',
  path: '/reports/daily-report',
  title: 'Daily reports',
  subtitle: 'As sent to every admin',
  icon: 'calendar',
};
export const INVENTORIES: ReportListing = {
  key: 'inventory',
  path: '/records/inventory',
  title: 'Inventories',
  subtitle: 'Initial and every two years',
  icon: 'clipboard',
};

export const ACTIVITY_REPORTS: ReportListing[] = [
  USAGE,
  {
    key: 'byItem',
    path: '/reports/by-item',
    title: 'Custody by item',
    subtitle: 'What became of each item',
    icon: 'cube',
  },
  {
    key: 'byUser',
    path: '/reports/by-user',
    title: 'Custody by user',
    subtitle: 'What each person signed for',
    icon: 'people',
  },
  {
    key: 'discrepancies',
    path: '/reports/discrepancies',
    title: 'Discrepancies',
    subtitle: 'What was off, and why',
    icon: 'alert-circle',
  },
  ACTIVITY,
  DAILY_REPORTS,
];

export const FEDERAL_RECORDS: ReportListing[] = [
  {
    key: 'register',
    path: '/records/register',
    title: 'Register',
    subtitle: 'Every movement, with balances',
    icon: 'book',
  },
  {
    key: 'reconciliation',
    path: '/records/reconciliation',
    title: 'Reconciliation',
    subtitle: 'The book against the last count',
    icon: 'git-compare',
  },
  INVENTORIES,
  {
    key: 'doseLog',
    path: '/records/dose-log',
    title: 'Dose log',
    subtitle: 'Each dose and its waste',
    icon: 'pulse',
  },
  {
    key: 'destruction',
    path: '/records/destruction',
    title: 'Destruction record',
    subtitle: 'Destroyed or sent away',
    icon: 'trash',
  },
];

export const REPORT_GROUPS: { heading: string; tone: Tone; listings: ReportListing[] }[] = [
  { heading: 'Activity', tone: 'blue', listings: ACTIVITY_REPORTS },
  { heading: 'Federal records', tone: 'amber', listings: FEDERAL_RECORDS },
];

export const OVERSIGHT = [
  {
    screen: 'LossCases',
    title: 'Loss cases',
    subtitle: 'Deadlines and Form 106 facts',
    icon: 'timer',
  },
  {
    screen: 'Verification',
    title: 'Verification',
    subtitle: 'Check that nothing was edited',
    icon: 'shield-checkmark',
  },
  {
    screen: 'DiversionReview',
    title: 'Diversion review',
    subtitle: 'Each person beside their peers',
    icon: 'eye',
  },
] as const satisfies (Listing & { screen: keyof ReportsRoutes })[];

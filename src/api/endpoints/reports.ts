import type { Page } from '@vialtrail/core/contract/common';
import type {
  DailyReport,
  Inventory,
  NewInventory,
  PrintableReport,
  ReportPage,
} from '@vialtrail/core/contract/reports';

import { client } from '../client';

const ROWS_PER_PAGE = 50;
const EXPORT_TIMEOUT_MS = 10 * 60_000;

/** A report's route on the server, and what to ask of it. */
export interface ReportRequest {
  path: string;
  params: Record<string, string | undefined>;
}

export async function fetchReportPage(
  { path, params }: ReportRequest,
  cursor?: string,
): Promise<ReportPage> {
  return (
    await client.get<ReportPage>(path, { params: { ...params, cursor, limit: ROWS_PER_PAGE } })
  ).data;
}

async function fetchWhole<Body>({ path, params }: ReportRequest, format: string): Promise<Body> {
  return (
    await client.get<Body>(path, { params: { ...params, format }, timeout: EXPORT_TIMEOUT_MS })
  ).data;
}

export async function fetchReportCsv(request: ReportRequest): Promise<string> {
  // Decoding may drop the byte-order mark, which Excel needs.
  return (await fetchWhole<string>(request, 'csv')).replace(/^\uFEFF?/, '\uFEFF');
}

export function fetchPrintableReport(request: ReportRequest): Promise<PrintableReport> {
  return fetchWhole(request, 'print');
}

export async function fetchDailyReports(cursor?: string): Promise<Page<DailyReport>> {
  return (await client.get<Page<DailyReport>>('/daily-reports', { params: { cursor } })).data;
}

export async function fetchInventories(
  location: string,
  cursor?: string,
): Promise<Page<Inventory>> {
  return (await client.get<Page<Inventory>>('/inventories', { params: { location, cursor } })).data;
}

export async function postInventory(inventory: NewInventory): Promise<Inventory> {
  return (await client.post<Inventory>('/inventories', inventory)).data;
}

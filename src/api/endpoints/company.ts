import type { Activity } from '@vialtrail/core/contract/activity';
import type { Page } from '@vialtrail/core/contract/common';
import type { Company, CompanyChange, NewCompany } from '@vialtrail/core/contract/company';
import type { Setup } from '@vialtrail/core/contract/setups';

import { client } from '../client';

export async function fetchSetups(): Promise<Setup[]> {
  return (await client.get<Page<Setup>>('/setups')).data.rows;
}

export async function fetchTimeZones(): Promise<string[]> {
  return (await client.get<Page<string>>('/time-zones')).data.rows;
}

export async function postCompany(company: NewCompany): Promise<Company> {
  return (await client.post<Company>('/company', company)).data;
}

export async function patchCompany(change: CompanyChange): Promise<Company> {
  return (await client.patch<Company>('/company', change)).data;
}

export async function fetchActivity(cursor?: string): Promise<Page<Activity>> {
  return (await client.get<Page<Activity>>('/activity', { params: { cursor } })).data;
}

export async function fetchItemActivity(itemId: string, cursor?: string): Promise<Page<Activity>> {
  return (await client.get<Page<Activity>>('/activity', { params: { itemId, cursor } })).data;
}

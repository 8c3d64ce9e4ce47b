import type {
  Badge,
  CredentialedStaff,
  NewStaff,
  Staff,
  StaffChange,
} from '@vialtrail/core/contract/staff';
import type {
  StaffImported,
  StaffImportRow,
  StaffPreview,
} from '@vialtrail/core/contract/staffImport';

import { client } from '../client';

const IMPORT = { timeout: 60_000 };

export async function postStaff(person: NewStaff): Promise<CredentialedStaff> {
  return (await client.post<CredentialedStaff>('/staff', person)).data;
}

export async function patchStaff(id: string, change: StaffChange): Promise<Staff> {
  return (await client.patch<Staff>(`/staff/${id}`, change)).data;
}

export async function postPasswordReset(id: string): Promise<CredentialedStaff> {
  return (await client.post<CredentialedStaff>(`/staff/${id}/reset-password`, {})).data;
}

export async function fetchBadge(id: string): Promise<Badge> {
  return (await client.get<Badge>(`/staff/${id}/badge`)).data;
}

export async function postNewBadge(id: string): Promise<Badge> {
  return (await client.post<Badge>(`/staff/${id}/badge`, {})).data;
}

/** Takes a device's `uploadPart`. */
export async function postStaffFile(part: Blob): Promise<StaffPreview> {
  const form = new FormData();
  form.append('file', part);
  return (await client.postForm<StaffPreview>('/staff/import/preview', form, IMPORT)).data;
}

export async function postStaffRows(rows: StaffImportRow[]): Promise<StaffImported> {
  return (await client.post<StaffImported>('/staff/import', { rows }, IMPORT)).data;
}

import type {
  Drug,
  NewDrug,
  NewUnit,
  NewVendor,
  RecallChange,
  Unit,
  Vendor,
} from '@vialtrail/core/contract/directory';
import type { Kit, NewKit } from '@vialtrail/core/contract/stock';

import { client } from '../client';

interface Resources {
  units: { row: Unit; fields: NewUnit };
  vendors: { row: Vendor; fields: NewVendor };
  drugs: { row: Drug; fields: NewDrug };
  kits: { row: Kit; fields: NewKit };
}

export type Resource = keyof Resources;
export type RowOf<Name extends Resource> = Resources[Name]['row'];

/** Without an id it adds a record. */
export interface DirectoryEdit<Name extends Resource> {
  id?: string;
  fields: Partial<Resources[Name]['fields']>;
}

export async function saveRecord<Name extends Resource>(
  resource: Name,
  { id, fields }: DirectoryEdit<Name>,
): Promise<RowOf<Name>> {
  const reply = await (id
    ? client.patch<RowOf<Name>>(`/${resource}/${id}`, fields)
    : client.post<RowOf<Name>>(`/${resource}`, fields));
  return reply.data;
}

export async function saveRecall(drugId: string, change: RecallChange): Promise<Drug> {
  return (await client.post<Drug>(`/drugs/${drugId}/recalls`, change)).data;
}

import { idParams, pageOf, pageQuery } from '@vialtrail/core/contract/common';
import {
  drugChangeSchema,
  drugSchema,
  newDrugSchema,
  newUnitSchema,
  newVendorSchema,
  recallChangeSchema,
  unitChangeSchema,
  unitSchema,
  vendorChangeSchema,
  vendorSchema,
} from '@vialtrail/core/contract/directory';
import type { z } from 'zod';

import { type Edit, editRecords } from '../activity/log';
import type { Access } from '../auth/access';
import type { CompanyTable } from '../db/companyTable';
import type { Feature } from '../http/feature';

import { addDrug, changeDrug, drugRecords } from './drugs';
import { setRecall } from './recalls';
import { addUnit, changeUnit, unitRecords } from './units';
import { addVendor, changeVendor, vendorRecords } from './vendors';

interface Resource<Fields> {
  noun: string;
  readers: Access;
  records: Pick<CompanyTable<object>, 'list' | 'get'>;
  schemas: {
    row: z.ZodType<object, object>;
    add: z.ZodType<Fields>;
    change: z.ZodType<Partial<Fields>>;
  };
  add(edit: Edit, fields: Fields): Promise<object>;
  change(edit: Edit, id: string, change: Partial<Fields>): Promise<object>;
}

export const directoryRoutes: Feature = async (app, services) => {
  function serve<Fields>({ noun, readers, records, schemas, add, change }: Resource<Fields>): void {
    const path = `/${noun}s`;
    const config = { access: readers };

    app.get(
      path,
      {
        config,
        schema: {
          summary: `List ${noun}s by name`,
          querystring: pageQuery,
          response: { 200: pageOf(schemas.row) },
        },
      },
      ({ caller, query }) => records.list(services.db, caller.companyId, query),
    );
    app.get(
      `${path}/:id`,
      {
        config,
        schema: { summary: `One ${noun}`, params: idParams, response: { 200: schemas.row } },
      },
      ({ caller, params }) => records.get(services.db, caller.companyId, params.id),
    );
    app.post(
      path,
      { schema: { summary: `Add a ${noun}`, body: schemas.add, response: { 201: schemas.row } } },
      async ({ caller, body }, reply) =>
        reply
          .status(201)
          .send(await editRecords(services, caller, (edit) => add(edit, body as Fields))),
    );
    app.patch(
      `${path}/:id`,
      {
        schema: {
          summary: `Change a ${noun}`,
          params: idParams,
          body: schemas.change,
          response: { 200: schemas.row },
        },
      },
      ({ caller, params, body }) =>
        editRecords(services, caller, (edit) => change(edit, params.id, body as Partial<Fields>)),
    );
  }

  serve({
    noun: 'unit',
    readers: 'staff',
    records: unitRecords,
    schemas: { row: unitSchema, add: newUnitSchema, change: unitChangeSchema },
    add: addUnit,
    change: changeUnit,
  });
  serve({
    noun: 'vendor',
    readers: 'admin',
    records: vendorRecords,
    schemas: { row: vendorSchema, add: newVendorSchema, change: vendorChangeSchema },
    add: addVendor,
    change: changeVendor,
  });
  serve({
    noun: 'drug',
    readers: 'staff',
    records: drugRecords,
    schemas: { row: drugSchema, add: newDrugSchema, change: drugChangeSchema },
    add: addDrug,
    change: changeDrug,
  });

  app.post(
    '/drugs/:id/recalls',
    {
      schema: {
        summary: 'Mark a lot of a drug as recalled, or lift its recall',
        params: idParams,
        body: recallChangeSchema,
        response: { 200: drugSchema },
      },
    },
    ({ caller, params, body }) =>
      editRecords(services, caller, (edit) => setRecall(edit, params.id, body)),
  );
};

import { idParams, pageOf, pageQuery } from '@vialtrail/core/contract/common';
import { dashboardSchema } from '@vialtrail/core/contract/dashboard';
import {
  doseQuery,
  itemQuery,
  namedDoseSchema,
  wasteOwedQuery,
  wasteOwedSchema,
} from '@vialtrail/core/contract/history';
import { scanRequestSchema, scanSchema } from '@vialtrail/core/contract/scans';
import {
  itemSchema,
  kitChangeSchema,
  kitSchema,
  newKitSchema,
} from '@vialtrail/core/contract/stock';
import { workingSetQuery, workingSetSchema } from '@vialtrail/core/contract/workingSet';
import type { FastifyReply } from 'fastify';

import { editRecords } from '../activity/log';
import type { Feature } from '../http/feature';

import { dashboardOf } from './dashboard';
import { doseById, listDoses, listWasteOwed } from './doses';
import { itemById, listItems } from './items';
import { addKit, changeKit, kitById, listKits } from './kits';
import { identifyScan } from './scans';
import { workingSetOf } from './workingSet';

export const stockRoutes: Feature = async (app, services) => {
  const { db } = services;
  const anyStaff = { access: 'staff' } as const;

  app.get(
    '/items',
    {
      config: anyStaff,
      schema: {
        summary: 'List items, the latest receipt first. A field account sees its own',
        querystring: itemQuery,
        response: { 200: pageOf(itemSchema) },
      },
    },
    ({ caller, query }) => listItems(db, caller, query),
  );
  app.get(
    '/items/:id',
    {
      config: anyStaff,
      schema: { summary: 'One item', params: idParams, response: { 200: itemSchema } },
    },
    ({ caller, params }) => itemById(db, caller, params.id),
  );

  app.get(
    '/kits',
    {
      config: anyStaff,
      schema: {
        summary: 'List kits by name. A field account sees its own',
        querystring: pageQuery,
        response: { 200: pageOf(kitSchema) },
      },
    },
    ({ caller, query }) => listKits(db, caller, query),
  );
  app.get(
    '/kits/:id',
    {
      config: anyStaff,
      schema: { summary: 'One kit', params: idParams, response: { 200: kitSchema } },
    },
    ({ caller, params }) => kitById(db, caller, params.id),
  );
  app.post(
    '/kits',
    { schema: { summary: 'Add an empty kit', body: newKitSchema, response: { 201: kitSchema } } },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await editRecords(services, caller, (edit) => addKit(edit, body))),
  );
  app.patch(
    '/kits/:id',
    {
      schema: {
        summary: 'Change a kit',
        params: idParams,
        body: kitChangeSchema,
        response: { 200: kitSchema },
      },
    },
    ({ caller, params, body }) =>
      editRecords(services, caller, (edit) => changeKit(edit, params.id, body)),
  );

  app.get(
    '/doses',
    {
      schema: {
        summary: 'List doses and fills, newest first',
        querystring: doseQuery,
        response: { 200: pageOf(namedDoseSchema) },
      },
    },
    ({ caller, query }) => listDoses(db, caller.companyId, query),
  );
  app.get(
    '/doses/:id',
    { schema: { summary: 'One dose', params: idParams, response: { 200: namedDoseSchema } } },
    ({ caller, params }) => doseById(db, caller.companyId, params.id),
  );
  app.get(
    '/waste-owed',
    {
      config: anyStaff,
      schema: {
        summary: 'List remainders still to be wasted, oldest first. A field account sees its own',
        querystring: wasteOwedQuery,
        response: { 200: pageOf(wasteOwedSchema) },
      },
    },
    ({ caller, query }) => listWasteOwed(db, caller, query),
  );

  app.post(
    '/scans',
    {
      config: anyStaff,
      schema: {
        summary: 'Say what a scanned or typed code is',
        body: scanRequestSchema,
        response: { 200: scanSchema },
      },
    },
    ({ caller, body }) => identifyScan(db, caller.companyId, body.code),
  );
  app.get(
    '/dashboard',
    { schema: { summary: "The dashboard's four counts", response: { 200: dashboardSchema } } },
    ({ caller }) => dashboardOf(services, caller.companyId),
  );
  app.get(
    '/working-set',
    {
      schema: {
        summary: 'All that a tablet needs to work offline, or what changed in it',
        querystring: workingSetQuery,
        response: { 200: workingSetSchema },
      },
    },
    async ({ caller, query }, reply) => {
      const json = await workingSetOf(services, caller.companyId, query.since, query.unanswered);
      // Fastify sends finished JSON text as it is, which the typed reply does not allow for.
      return (reply as FastifyReply).type('application/json').send(json);
    },
  );
};

import { idParams, pageOf, pageQuery } from '@vialtrail/core/contract/common';
import {
  badgeSchema,
  credentialedStaffSchema,
  newStaffSchema,
  staffChangeSchema,
  staffSchema,
} from '@vialtrail/core/contract/staff';
import {
  staffImportedSchema,
  staffImportSchema,
  staffPreviewSchema,
} from '@vialtrail/core/contract/staffImport';

import { editRecords } from '../activity/log';
import { announceAccessChange } from '../auth/signIns';
import type { Feature } from '../http/feature';
import { TAKES_FILE, uploadedFile } from '../http/upload';

import { currentBadge, replaceBadge } from './badges';
import { changeStaff, resetPassword } from './changes';
import { createStaff } from './create';
import { importStaff, previewStaffImport } from './import';
import { lockAccount, people, requireAccount } from './queries';

export const staffRoutes: Feature = async (app, services) => {
  const { db, clock } = services;

  app.get(
    '/staff',
    {
      schema: {
        summary: 'List staff by name',
        querystring: pageQuery,
        response: { 200: pageOf(staffSchema) },
      },
    },
    ({ caller, query }) => people.list(db, caller.companyId, query),
  );

  app.get(
    '/staff/:id',
    { schema: { summary: 'One person', params: idParams, response: { 200: staffSchema } } },
    ({ caller, params }) => people.get(db, caller.companyId, params.id),
  );

  app.post(
    '/staff',
    {
      schema: {
        summary: 'Add a person, with a temporary password',
        body: newStaffSchema,
        response: { 201: credentialedStaffSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await createStaff(services, caller, body)),
  );

  app.patch(
    '/staff/:id',
    {
      schema: {
        summary: 'Change or deactivate a person',
        params: idParams,
        body: staffChangeSchema,
        response: { 200: staffSchema },
      },
    },
    ({ caller, params, body }) => changeStaff(services, caller, params.id, body),
  );

  app.get(
    '/staff/:id/badge',
    { schema: { summary: "A person's badge", params: idParams, response: { 200: badgeSchema } } },
    async ({ caller, params }) =>
      currentBadge(
        db,
        requireAccount(await people.get(db, caller.companyId, params.id)),
        clock.now(),
      ),
  );

  app.post(
    '/staff/:id/badge',
    {
      schema: { summary: 'Replace a lost badge', params: idParams, response: { 201: badgeSchema } },
    },
    async ({ caller, params }, reply) =>
      reply
        .status(201)
        .send(await editRecords(services, caller, (edit) => replaceBadge(edit, params.id))),
  );

  app.post(
    '/staff/:id/reset-password',
    {
      schema: {
        summary: 'Issue a new temporary password and enrollment token',
        params: idParams,
        response: { 200: credentialedStaffSchema },
      },
    },
    async ({ caller, params }) => {
      const person = await editRecords(services, caller, async ({ tx, companyId, now }) =>
        resetPassword(tx, await lockAccount(tx, companyId, params.id), caller.staffId, now),
      );
      announceAccessChange(services, { companyId: caller.companyId, staffId: person.id });
      return person;
    },
  );

  app.post(
    '/staff/import/preview',
    {
      schema: {
        summary: 'Check a CSV of name, role, unit and perhaps user ID',
        ...TAKES_FILE,
        response: { 200: staffPreviewSchema },
      },
    },
    async (request) =>
      previewStaffImport(db, request.caller.companyId, await uploadedFile(request)),
  );

  app.post(
    '/staff/import',
    {
      schema: {
        summary: 'Add the people of previewed rows',
        body: staffImportSchema,
        response: { 201: staffImportedSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await importStaff(services, caller, body)),
  );
};

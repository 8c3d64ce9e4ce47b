import { pageOf } from '@vialtrail/core/contract/common';
import {
  companyChangeSchema,
  companySchema,
  newCompanySchema,
} from '@vialtrail/core/contract/company';
import { setupSchema } from '@vialtrail/core/contract/setups';
import { z } from 'zod';

import { editRecords } from '../activity/log';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';

import { changeCompany, createCompany } from './changes';
import { companyById } from './queries';
import { SETUPS } from './setups';
import { TIME_ZONES } from './timeZones';

export const companyRoutes: Feature = async (app, services) => {
  const config = { access: 'anyAdmin' } as const;

  app.get(
    '/setups',
    {
      config,
      schema: {
        summary: 'The kinds of organization, with their starter lists',
        response: { 200: pageOf(setupSchema) },
      },
    },
    () => ({ rows: SETUPS, next: null }),
  );

  app.get(
    '/time-zones',
    {
      config,
      schema: { summary: 'Time zones to choose from', response: { 200: pageOf(z.string()) } },
    },
    () => ({ rows: TIME_ZONES, next: null }),
  );

  app.get(
    '/company',
    { config, schema: { summary: 'Your company', response: { 200: companySchema } } },
    ({ account }) => {
      if (!account.companyId) throw new HttpError(404, 'no_company', 'You have no company yet');
      return companyById(services.db, account.companyId);
    },
  );

  app.post(
    '/company',
    {
      config,
      schema: {
        summary: 'Set up your company',
        body: newCompanySchema,
        response: { 201: companySchema },
      },
    },
    async ({ account, body }, reply) =>
      reply.status(201).send(await createCompany(services, account.staffId, body)),
  );

  app.patch(
    '/company',
    {
      schema: {
        summary: "Change your company's profile or policy",
        body: companyChangeSchema,
        response: { 200: companySchema },
      },
    },
    ({ caller, body }) => editRecords(services, caller, (edit) => changeCompany(edit, body)),
  );
};

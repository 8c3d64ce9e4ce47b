import rateLimit from '@fastify/rate-limit';
import {
  accountDeletionSchema,
  enrolmentSchema,
  passwordChangeSchema,
  preferencesSchema,
  refreshSchema,
  type SignedIn,
  signedInSchema,
  signInSchema,
} from '@vialtrail/core/contract/auth';
import { staffSchema } from '@vialtrail/core/contract/staff';
import { z } from 'zod';

import { TooManyRequests } from '../http/errors';
import type { Feature } from '../http/feature';
import { deleteAccount } from '../staff/changes';
import { savePreferences, staffById } from '../staff/queries';

import { changePassword, confirmPassword, enrol, signIn } from './entry';
import {
  announceAccessChange,
  endSignIn,
  refreshSignIn,
  refreshTokenOf,
  type SignInRow,
} from './signIns';

const ACCESS_TOKEN_SECONDS = 15 * 60;
/** Hashing a password is costly, so one address gets only so many of these calls. */
const CALLS_PER_MINUTE = 1200;

export const authRoutes: Feature = async (app, services) => {
  const { db, clock, secret } = services;
  await app.register(rateLimit, {
    max: CALLS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) =>
      new TooManyRequests('too_many_requests', 'Too many requests', ttl),
  });

  async function withTokens(row: SignInRow): Promise<SignedIn> {
    const exp = Math.floor(Date.parse(clock.now()) / 1000) + ACCESS_TOKEN_SECONDS;
    return {
      accessToken: app.jwt.sign({ sid: row.id, exp }),
      refreshToken: refreshTokenOf(secret, row),
      mustChangePassword: row.mustChangePassword,
      staff: await staffById(db, row.staffId),
    };
  }
  const response = { 200: signedInSchema };
  const noContent = { 204: z.undefined() };

  app.post(
    '/auth/signin',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in with a user ID or a badge', body: signInSchema, response },
    },
    async ({ body, ip }) => withTokens(await signIn(services, body, ip)),
  );

  app.post(
    '/auth/enrol',
    {
      config: { access: 'public' },
      schema: {
        summary: "Set a first password with a badge's enrollment token",
        body: enrolmentSchema,
        response,
      },
    },
    async ({ body, ip }) => withTokens(await enrol(services, body, ip)),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: { summary: 'Exchange a refresh token for new tokens', body: refreshSchema, response },
    },
    async ({ body }) => withTokens(await refreshSignIn(services, body.refreshToken)),
  );

  app.post(
    '/auth/change-password',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Change your password and sign your other devices out',
        body: passwordChangeSchema,
        response,
      },
    },
    async ({ account, body, ip }) => withTokens(await changePassword(services, account, body, ip)),
  );

  app.post(
    '/auth/signout',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'End this sign-in', response: noContent },
    },
    async ({ account }, reply) => {
      await endSignIn(db, account.signInId);
      announceAccessChange(services, account);
      return reply.status(204).send();
    },
  );

  app.get(
    '/account',
    {
      config: { access: 'staff' },
      schema: { summary: 'Your own staff record', response: { 200: staffSchema } },
    },
    ({ caller }) => staffById(db, caller.staffId),
  );

  app.delete(
    '/account',
    {
      config: { access: 'staff' },
      schema: { summary: 'Delete your account', body: accountDeletionSchema, response: noContent },
    },
    async ({ caller, body, ip }, reply) => {
      await confirmPassword(services, caller, { ...body, address: ip, field: 'password' });
      await deleteAccount(services, caller);
      return reply.status(204).send();
    },
  );

  app.get(
    '/account/preferences',
    {
      config: { access: 'staff' },
      schema: { summary: 'Your notification preferences', response: { 200: preferencesSchema } },
    },
    ({ caller }) => staffById(db, caller.staffId),
  );

  app.put(
    '/account/preferences',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Set your notification preferences',
        body: preferencesSchema,
        response: { 200: preferencesSchema },
      },
    },
    async ({ caller, body }) => {
      await savePreferences(db, caller.staffId, body);
      return body;
    },
  );
};

import jwt from '@fastify/jwt';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { staff } from '../staff/tables';

import {
  type Access,
  type Account,
  asCaller,
  type Caller,
  DEFAULT_ACCESS,
  requireAccess,
  signedOut,
} from './access';
import { keyedDigest } from './digest';
import { signIns } from './tables';

interface AccessClaims {
  sid: string;
  exp: number;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: AccessClaims;
  }
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    /** The account behind an access token. Throws a 401 or 403 unless it has the access. */
    authenticate(accessToken: string, access: Access): Promise<Account>;
    /** The account as it stands now, or nothing once the sign-in has ended. */
    accountOfSignIn(signInId: string): Promise<Account | undefined>;
  }
  interface FastifyRequest {
    /** On every route that is not public. */
    account: Account;
    /** On `staff` and `admin` routes. */
    readonly caller: Caller;
  }
}

/** Closes every route to all but admins, unless its `config.access` says otherwise. */
export async function guardRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { db, clock, secret } = services;
  await app.register(jwt, {
    secret: keyedDigest(secret, 'access tokens').toString('hex'),
    // Expiry is checked below, against the server's own clock.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });

  const accountQuery = db
    .select({
      signInId: signIns.id,
      staffId: staff.id,
      companyId: staff.companyId,
      role: staff.role,
      unitId: staff.unitId,
      mustChangePassword: signIns.mustChangePassword,
    })
    .from(signIns)
    .innerJoin(staff, eq(staff.id, signIns.staffId))
    .where(and(eq(signIns.id, sql.placeholder('signInId')), staff.active))
    .prepare('account_of_sign_in');

  function claimsOf(accessToken: string): AccessClaims {
    try {
      return app.jwt.verify<AccessClaims>(accessToken);
    } catch {
      throw signedOut();
    }
  }

  app.decorate('accountOfSignIn', async (signInId: string) => {
    const [account] = await accountQuery.execute({ signInId });
    return account;
  });

  app.decorate('authenticate', async (accessToken: string, access: Access) => {
    const { sid, exp } = claimsOf(accessToken);
    if (exp * 1000 <= Date.parse(clock.now())) {
      throw new HttpError(401, 'token_expired', 'This access token has expired');
    }
    const account = await app.accountOfSignIn(sid);
    if (!account) throw signedOut();
    requireAccess(account, access);
    return account;
  });

  app.decorateRequest('account');
  app.decorateRequest('caller', {
    getter() {
      return asCaller(this.account);
    },
  });

  app.addHook('onRequest', async (request) => {
    const access = request.routeOptions.config.access ?? DEFAULT_ACCESS;
    if (access === 'public' || request.is404) return;
    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!accessToken) throw signedOut();
    request.account = await app.authenticate(accessToken, access);
  });
}

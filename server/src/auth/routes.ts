import { limits } from '@cab/core/api/limits';
import { deleteAccount, getMe, join, requestCode, signIn, signOut } from '@cab/core/auth/schema';
import { HOUR } from '@cab/core/time/calendar';
import type { Api } from '../http/api.ts';
import { clientOf, spend } from '../http/rate-limit.ts';
import { cookieToken, requireOwnOrigin, setSessionCookie } from '../http/session-cookie.ts';
import { deleteUser, readMe } from './account.ts';
import { isInvite, joinCompany } from './join.ts';
import { closeSession, openSession } from './sessions.ts';
import { keyedHash, sharedLimit } from './shared-limits.ts';
import { signInCodes } from './sign-in-codes.ts';

const TOO_MANY_GUESSES = 'Too many invite codes were tried.';

export function authRoutes(api: Api): void {
  const { services } = api;
  const { database, settings } = services;
  const codes = signInCodes(services);
  const guessesByUser = sharedLimit(services, 'invite-user', limits.inviteGuesses.perUserHourly, HOUR);
  const guessesByClient = sharedLimit(services, 'invite-client', limits.inviteGuesses.perClientHourly, HOUR);

  api.bareRoute(requestCode, ({ body, request }) => codes.send(body.email, clientOf(request)));

  api.bareRoute(signIn, async ({ body, now, request, reply }) => {
    if (body.cookie) requireOwnOrigin(request, settings);
    await codes.redeem(body.email, clientOf(request), body.code);
    const token = await database.acrossCompanies
      .transaction()
      .execute((tx) => openSession(tx, body.email, !body.cookie, now));
    if (!body.cookie) return { token };
    setSessionCookie(reply, token, settings);
    return {};
  });

  api.userRoute(signOut, async (tx, { caller, now, reply }) => {
    await closeSession(tx, caller, now);
    setSessionCookie(reply, null, settings);
  });

  api.userRoute(getMe, (tx, { caller, request, reply }) => {
    // The app asks at each launch, which keeps the cookie alive as long as its session.
    const token = cookieToken(request);
    if (token) setSessionCookie(reply, token, settings);
    return readMe(tx, caller.userId);
  });

  api.userRoute(deleteAccount, async (tx, { caller, now, reply }) => {
    await deleteUser(tx, caller, now);
    setSessionCookie(reply, null, settings);
  });

  api.userRoute(
    join,
    async (tx, { caller, body, now }) => {
      await joinCompany(tx, caller.userId, body.code, now);
      return readMe(tx, caller.userId);
    },
    async ({ caller, body, request }) => {
      const client = keyedHash(services, clientOf(request));
      await spend(guessesByUser, caller.userId, TOO_MANY_GUESSES);
      await spend(guessesByClient, client, TOO_MANY_GUESSES);
      // A right code is no guess, so a firm of any size joins from one network.
      if (await isInvite(database.acrossCompanies, body.code)) await guessesByClient.reward(client);
    },
  );
}

/** The routes under /auth. */

import { json, Router, type Request } from 'express';
import {
  accountRecoverySchema,
  cloudLoginSchema,
  cloudRegistrationSchema,
  MAX_AUTH_BYTES,
  passwordChangeSchema,
  passwordProofSchema,
  refreshRequestSchema,
} from '../../../contract/cloud';
import { clientAddress } from '../rates/clientAddress';
import type { Rates } from '../rates/rates';
import { checked } from '../refusal';
import type { Accounts, Proof } from './accounts';
import type { Tokens } from './tokens';

export const authRoutes = (
  accounts: Accounts,
  tokens: Tokens,
  rates: Rates,
): Router => {
  const proofIn = (request: Request): Proof => ({
    caller: tokens.callerOf(request),
    password: checked(passwordProofSchema, request.body).password,
    field: 'password',
    address: clientAddress(request),
  });

  return Router()
    .use(async (request, response, next) => {
      response.set('Cache-Control', 'no-store');
      await rates.authByAddress.spend(clientAddress(request));
      next();
    })
    .post('/guest', async (request, response) => {
      response.json(await accounts.admitGuest(clientAddress(request)));
    })
    .use(json({ limit: MAX_AUTH_BYTES }))
    .post('/register', async (request, response) => {
      const login = checked(cloudRegistrationSchema, request.body);
      const session = await accounts.register(login, clientAddress(request));
      response.status(201).json(session);
    })
    .post('/login', async (request, response) => {
      const login = checked(cloudLoginSchema, request.body);
      response.json(await accounts.signIn(login, clientAddress(request)));
    })
    .post('/refresh', async (request, response) => {
      const { refreshToken } = checked(refreshRequestSchema, request.body);
      response.json(await accounts.refresh(refreshToken));
    })
    .post('/logout', async (request, response) => {
      const { refreshToken } = checked(refreshRequestSchema, request.body);
      await accounts.signOut(refreshToken);
      response.sendStatus(204);
    })
    .post('/recover', async (request, response) => {
      const recovery = checked(accountRecoverySchema, request.body);
      response.json(await accounts.recover(recovery, clientAddress(request)));
    })
    .post('/password', async (request, response) => {
      const caller = tokens.callerOf(request);
      const change = checked(passwordChangeSchema, request.body);
      await accounts.changePassword(
        {
          caller,
          password: change.currentPassword,
          field: 'currentPassword',
          address: clientAddress(request),
        },
        change.newPassword,
      );
      response.sendStatus(204);
    })
    .post('/recovery-code', async (request, response) => {
      const recoveryCode = await accounts.replaceRecoveryCode(proofIn(request));
      response.json({ recoveryCode });
    })
    .post('/delete-account', async (request, response) => {
      await accounts.removeOwn(proofIn(request));
      response.sendStatus(204);
    });
};

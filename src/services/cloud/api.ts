/** The cloud's routes, one function each. */

import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import {
  cloudSessionSchema,
  cloudTokensSchema,
  hostedPhotoSchema,
  pullReplySchema,
  pushReplySchema,
  recoveryCodeReplySchema,
  sessionWithCodeSchema,
  type AccountRecovery,
  type CloudLogin,
  type CloudSession,
  type CloudTokens,
  type HostedPhoto,
  type PasswordChange,
  type PasswordProof,
  type PullReply,
  type PushReply,
  type RecordBatch,
  type SessionWithCode,
} from '../../../contract/cloud';
import { bearer, createHttp } from '../http';
import { inServersWords } from './refusal';
import { untilStalled, type Transfer } from './transfer';

export interface CloudApi {
  register(login: CloudLogin): Promise<SessionWithCode>;
  login(login: CloudLogin): Promise<CloudSession>;
  recover(recovery: AccountRecovery): Promise<SessionWithCode>;
  admitGuest(): Promise<CloudTokens>;
  refresh(refreshToken: string): Promise<CloudTokens>;
  revoke(refreshToken: string): Promise<void>;
  changePassword(token: string, change: PasswordChange): Promise<void>;
  replaceRecoveryCode(
    token: string,
    proof: PasswordProof,
  ): Promise<{ recoveryCode: string }>;
  deleteAccount(token: string, proof: PasswordProof): Promise<void>;
  pull(
    token: string,
    since: string | null,
    transfer: Transfer,
  ): Promise<PullReply>;
  push(
    token: string,
    batch: RecordBatch,
    transfer: Transfer,
  ): Promise<PushReply>;
  addPhoto(
    token: string,
    form: FormData,
    transfer: Transfer,
  ): Promise<HostedPhoto>;
  removePhoto(token: string, id: string): Promise<void>;
}

const noReply = z.unknown().transform((): void => undefined);

export const createCloudApi = (baseUrl: string): CloudApi => {
  const http = createHttp(baseUrl);

  const send = <T>(
    reply: z.ZodType<T>,
    config: AxiosRequestConfig,
  ): Promise<T> =>
    http.request(reply, config).catch(error => {
      throw inServersWords(error);
    });

  const post = <T>(
    reply: z.ZodType<T>,
    url: string,
    data?: object,
    token?: string,
  ): Promise<T> =>
    send(reply, {
      method: 'POST',
      url,
      data,
      headers: token ? bearer(token) : {},
    });

  const sendLarge = <T>(
    reply: z.ZodType<T>,
    transfer: Transfer,
    config: AxiosRequestConfig,
  ): Promise<T> =>
    untilStalled(transfer, watch => send(reply, { ...config, ...watch }));

  return {
    register: login => post(sessionWithCodeSchema, '/auth/register', login),
    login: login => post(cloudSessionSchema, '/auth/login', login),
    recover: recovery => post(sessionWithCodeSchema, '/auth/recover', recovery),
    admitGuest: () => post(cloudTokensSchema, '/auth/guest'),
    refresh: refreshToken =>
      post(cloudTokensSchema, '/auth/refresh', { refreshToken }),
    revoke: refreshToken => post(noReply, '/auth/logout', { refreshToken }),
    changePassword: (token, change) =>
      post(noReply, '/auth/password', change, token),
    replaceRecoveryCode: (token, proof) =>
      post(recoveryCodeReplySchema, '/auth/recovery-code', proof, token),
    deleteAccount: (token, proof) =>
      post(noReply, '/auth/delete-account', proof, token),
    pull: (token, since, transfer) =>
      sendLarge(pullReplySchema, transfer, {
        url: '/sync',
        params: { since },
        headers: bearer(token),
      }),
    push: (token, batch, transfer) =>
      sendLarge(pushReplySchema, transfer, {
        method: 'PUT',
        url: '/sync',
        data: batch,
        headers: bearer(token),
      }),
    addPhoto: (token, form, transfer) =>
      sendLarge(hostedPhotoSchema, transfer, {
        method: 'POST',
        url: '/media',
        data: form,
        headers: bearer(token),
      }),
    removePhoto: (token, id) =>
      send(noReply, {
        method: 'DELETE',
        url: `/media/${encodeURIComponent(id)}`,
        headers: bearer(token),
      }),
  };
};

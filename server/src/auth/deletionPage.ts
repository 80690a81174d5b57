/** The web page on which someone without the app deletes their account. */

import escapeHtml from 'escape-html';
import { Router, urlencoded } from 'express';
import {
  CLOUD_REFUSAL_STATUS,
  cloudLoginSchema,
  MAX_AUTH_BYTES,
} from '../../../contract/cloud';
import { clientAddress } from '../rates/clientAddress';
import { checked, Refusal } from '../refusal';
import type { Accounts } from './accounts';

const STYLE = `
  :root { color-scheme: light dark; --paper: #F6F1E4; --ink: #1B1B1B; --red: #C1272D }
  @media (prefers-color-scheme: dark) { :root { --paper: #1B1B1B; --ink: #F6F1E4; --red: #FF8A80 } }
  body { max-width: 28rem; margin: 0 auto; padding: 24px 16px; background: var(--paper); color: var(--ink); font: 1.0625rem/1.5 Georgia, serif }
  header { border-bottom: 4px double; font-size: 2.25rem; font-weight: bold; text-align: center }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  label { display: block; margin-top: 16px; font-weight: bold }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 12px; font: inherit }
  input { border: 1px solid; border-radius: 8px; background: none; color: inherit; font-weight: normal }
  button { margin-top: 24px; border: 0; border-radius: 12px; background: var(--red); color: var(--paper); font-weight: bold; cursor: pointer }
  button:active { opacity: 0.7 }
  [role=alert] { margin-bottom: 0; color: var(--red) }`;

const page = (heading: string, content: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading} · Red Pencil</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<header>Red Pencil</header>
<main><h1>${heading}</h1>${content}</main>
</html>`;

const form = (email: string = '', problem?: string): string =>
  page(
    'Delete your cloud account',
    `<p>This erases your account, the favorites, crossed-off ads and saved searches that it
      syncs, and the photos that you uploaded with it. It cannot be undone.</p>
    <p>Your accounts and ads on the classifieds site are separate. They stay, but an ad may
      lose those photos.</p>
    <form method="post">
      <label>E-mail address
        <input name="email" inputmode="email" autocomplete="username" autocapitalize="none"
          required value="${escapeHtml(email)}">
      </label>
      <label>Password
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      ${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
      <button>Delete my account</button>
    </form>
    <p>Forgot your password? Set a new one in the app with your recovery code.</p>`,
  );

export const deletionPage = (accounts: Accounts): Router =>
  Router()
    .get('/', (_request, response) => {
      response.send(form());
    })
    .use(urlencoded({ limit: MAX_AUTH_BYTES }))
    .post('/', async (request, response) => {
      const typed = { email: '', ...request.body };
      response.set('Cache-Control', 'no-store');
      try {
        const login = checked(cloudLoginSchema, typed);
        await accounts.removeByLogin(login, clientAddress(request));
        response.send(
          page(
            'Your account is deleted',
            '<p>Its data is erased and every device is signed out.</p>',
          ),
        );
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        response
          .status(CLOUD_REFUSAL_STATUS[error.code])
          .send(form(String(typed.email), error.message));
      }
    });

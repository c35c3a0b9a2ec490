// The local services server: media files, the push mailbox, the store and the password reset page.

import cors from 'cors';
import express from 'express';

import { html } from '../../lib/html.js';
import { createMediaRouter } from './mediaRouter.js';
import { createPushRouter } from './pushRouter.js';
import { createStoreRouter } from './storeRouter.js';

// Firebase hosts this page in production. The Auth emulator only has the endpoint behind it.
function renderPasswordResetPage(authUrl, linkParameters) {
  const hiddenInputs = Object.entries(linkParameters).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="data:," />
      <title>Reset your password</title>
      <form action="${authUrl}/emulator/action" style="font-family: system-ui; margin: 2rem">
        <h1>Reset your password</h1>
        ${hiddenInputs}
        <label
          >New password <input name="newPassword" type="password" minlength="6" required
        /></label>
        <button>Save</button>
      </form>
    </html>`;
}

export function createServicesApp({ stack, dataDirectory }) {
  return express()
    .use(cors())
    .use('/media', createMediaRouter(dataDirectory))
    .use('/pushes', createPushRouter(dataDirectory))
    .use('/store', createStoreRouter(dataDirectory))
    .get('/reset-password', ({ query }, response) => {
      response.send(String(renderPasswordResetPage(stack.authUrl, query)));
    });
}

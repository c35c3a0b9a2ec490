// Reads the mail that reached the stack's SMTP server.

import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';

import { requestJson } from '../../dev/requestJson.js';
import { STACK } from './stack.js';

const MAIL_API_URL = `${STACK.inboxUrl}/api/email`;
const DELIVERY_TIMEOUT_MS = 45_000;

async function fetchMail({ id }) {
  const response = await fetch(`${MAIL_API_URL}/${id}/source`);
  const mail = await simpleParser(Buffer.from(await response.arrayBuffer()));
  return { ...mail, links: mail.text?.match(/https?:\/\/\S+/g) ?? [] };
}

/** Resolves to mailparser's messages, oldest first, each with the `links` found in its text. */
export async function listMails(address) {
  const query = new URLSearchParams({ 'to.address': address });
  const entries = await requestJson('GET', `${MAIL_API_URL}?${query}`);
  return Promise.all(entries.map(fetchMail));
}

/** Resolves to the newest mail to `address` whose subject matches `subjectPattern`. */
export async function waitForMail(address, subjectPattern = /^/) {
  const findMail = async () =>
    (await listMails(address)).findLast(({ subject }) => subjectPattern.test(subject));
  const message = `a mail to ${address} with a subject matching ${subjectPattern}`;
  await expect.poll(findMail, { message, timeout: DELIVERY_TIMEOUT_MS }).toBeDefined();
  return findMail();
}

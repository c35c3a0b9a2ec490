// Routes the requests to a private link. GET only reads; every change takes a POST.

import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { REJECTION_SCHEMA, SIGNED_ACCEPTANCE_SCHEMA } from '../../lib/schemas/closing.js';
import { recoverExpiredSends } from '../sending/sendRecords.js';
import {
  acceptThroughLink,
  declineThroughLink,
  loadLinkContext,
  recordView,
} from './linkActions.js';
import { buildFileUrls, serveFile } from './linkFiles.js';
import {
  renderErrorPage,
  renderNotFoundPage,
  renderPendingPage,
  renderWithdrawnPage,
} from './page/messagePages.js';
import { renderTotalsUpdate } from './page/priceSection.js';
import { renderProposalPage } from './page/proposalPage.js';
import { createJsonResponse, createPageResponse, createResponse } from './responses.js';

const MAX_USER_AGENT_LENGTH = 300;

const DECISIONS = new Map([
  ['accept', { schema: SIGNED_ACCEPTANCE_SCHEMA, saveDecision: acceptThroughLink }],
  ['decline', { schema: REJECTION_SCHEMA, saveDecision: declineThroughLink }],
]);

function parseRequest({ method, url, rawBody, ip, headers }, services) {
  const [path, queryString] = url.split('?');
  return {
    method,
    services,
    token: path.split('/').at(-1),
    query: new URLSearchParams(queryString),
    form: new URLSearchParams(rawBody?.toString()),
    visitor: {
      ipAddress: ip ?? null,
      userAgent: (headers['user-agent'] ?? '').slice(0, MAX_USER_AGENT_LENGTH),
    },
  };
}

function readFormValues(form) {
  return {
    upgradeIds: form.getAll('upgrade'),
    signerName: form.get('signerName') ?? '',
    signature: {
      kind: form.get('signatureKind') === 'drawn' ? 'drawn' : 'typed',
      path: form.get('signaturePath') ?? '',
    },
    hasConsented: form.has('consent'),
    reason: (form.get('reason') ?? '').replace(/\r\n/g, '\n'),
  };
}

function serveProposal(request, context, { values, error = null }) {
  const isPreview = request.query.has('preview');
  const page = renderProposalPage({
    ...context,
    fileUrls: buildFileUrls(context),
    isPreview,
    values,
    error,
  });
  return createPageResponse(error ? 400 : 200, page);
}

function handleGet(request, context) {
  const { query, services } = request;
  const upgradeIds = query.getAll('upgrade');
  if (query.has('file')) return serveFile(context, query.get('file'), services);
  if (query.has('totals')) {
    return createJsonResponse(renderTotalsUpdate(context.document, upgradeIds));
  }

  const values = { ...readFormValues(new URLSearchParams()), upgradeIds };
  return serveProposal(request, context, { values });
}

async function handlePost(request, context) {
  // The contractor's preview changes nothing.
  if (request.query.has('preview')) return createResponse(204);
  const intent = request.form.get('intent');
  if (intent === 'view') {
    await recordView(request);
    return createResponse(204);
  }

  const decision = DECISIONS.get(intent);
  if (!decision) return createResponse(400);
  const values = readFormValues(request.form);
  const { success, output, issues } = v.safeParse(decision.schema, values, { abortEarly: true });
  if (!success) {
    return serveProposal(request, context, {
      values,
      error: { intent, message: issues[0].message },
    });
  }
  await decision.saveDecision(request, output);
  // Without a fragment of its own, the redirect would inherit the form's.
  return createResponse(303, { Location: `${request.token}#top` });
}

async function loadRecoveredContext(token) {
  const context = await loadLinkContext(token);
  if (context?.version.status !== 'pending') return context;
  await recoverExpiredSends();
  return loadLinkContext(token);
}

async function routeRequest(request) {
  const context = await loadRecoveredContext(request.token);
  if (!context) return createPageResponse(404, renderNotFoundPage());
  if (context.version.status === 'pending') return createPageResponse(503, renderPendingPage());
  if (context.blocker === 'withdrawn') {
    return createPageResponse(410, renderWithdrawnPage(context.document));
  }
  return request.method === 'POST' ? handlePost(request, context) : handleGet(request, context);
}

function handleError(error) {
  logger.error('A request to the homeowner page failed.', error);
  return createPageResponse(500, renderErrorPage());
}

export async function serveHomeownerPage(httpRequest, httpResponse, services) {
  const request = parseRequest(httpRequest, services);
  const { status, headers, body } = await routeRequest(request).catch(handleError);
  httpResponse.writeHead(status, headers).end(body);
}

// Builds the proposal document: plain JSON with everything the client sees, and nothing else.

import { FORMAT_VERSION } from '../formatVersion.js';
import { DEFAULT_BRAND_COLOR } from './brandColor.js';
import { buildContent } from './buildContent.js';
import { buildPages, toFileRef } from './buildPages.js';

function buildCompany(company) {
  return {
    name: company.name ?? '',
    logo: toFileRef(company.logo),
    brandColor: company.brandColor ?? DEFAULT_BRAND_COLOR,
    phone: company.phone ?? '',
    email: company.email ?? '',
    website: company.website ?? '',
    address: company.address ?? '',
    licenseNumber: company.licenseNumber ?? '',
  };
}

function buildClient(opportunity, details) {
  return {
    name: opportunity.clientName,
    email: details?.clientEmail ?? '',
    phone: details?.clientPhone ?? '',
    address: opportunity.address ?? '',
  };
}

/**
 * Returns the document of the next version. `previousVersion` is the latest sent version and
 * `acceptedVersion` the latest accepted one; changes are listed against the latter if it exists.
 */
export function buildProposalDocument({
  workingCopy,
  opportunity,
  details,
  company,
  sender,
  standardInfo = [],
  customPages = [],
  attachments = [],
  previousVersion = null,
  acceptedVersion = null,
  today,
}) {
  const { proposal } = workingCopy;
  const content = buildContent(workingCopy, company.taxRatePct ?? '0');

  return {
    formatVersion: FORMAT_VERSION,
    title: proposal.title || 'Proposal',
    number: proposal.number ?? '',
    version: (previousVersion?.version ?? 0) + 1,
    date: today,
    validUntil: proposal.validUntil ?? null,
    startDate: proposal.startDate ?? null,
    duration: proposal.duration?.trim() ?? '',
    company: buildCompany(company),
    sender: { name: sender.name ?? '', email: sender.email ?? '' },
    client: buildClient(opportunity, details),
    ...content,
    pages: buildPages({
      proposal,
      content,
      clientName: opportunity.clientName,
      termsText: company.termsText,
      standardInfo,
      customPages,
      attachments,
      baseVersion: acceptedVersion ?? previousVersion,
    }),
  };
}

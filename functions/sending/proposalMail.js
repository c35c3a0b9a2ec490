// The mail that carries a proposal to the homeowner.

import {
  formatProposalNumber,
  getDocumentKind,
  listScheduleFacts,
} from '../../lib/document/labels.js';
import { hasFixedPrice } from '../../lib/pricing/methods.js';
import { buildPdfName, PDF_MIME_TYPE } from '../../lib/sending/proposalMail.js';
import { wasMailed } from '../../lib/sending/versionStatus.js';

export function getMailBrand({ company }) {
  return { name: company.name, color: company.brandColor };
}

/** Returns the options of sendMail. `sender` is the user to whom replies go. */
export function buildProposalMail({ version, mail, sender, pdfBytes }) {
  const document = JSON.parse(version.documentJson);
  const { title, company, client, pricing } = document;
  const kind = getDocumentKind(document);
  // A pending version already names the recipient of its first mail, which is this one.
  const isRepeatedMail = version.status !== 'pending' && wasMailed(version);
  const subjectNotes = [
    document.version > 1 && `version ${document.version}`,
    isRepeatedMail && 'resent',
  ];
  const subjectSuffix = subjectNotes.filter(Boolean).join(', ');

  return {
    to: mail.recipient,
    fromName: company.name,
    replyTo: { name: sender.name, address: sender.email },
    subject: `${kind} from ${company.name}: ${title}${subjectSuffix && ` (${subjectSuffix})`}`,
    content: {
      brand: getMailBrand(document),
      heading: title,
      paragraphs: mail.message.split(/\n\s*\n/).filter(Boolean),
      facts: [
        { label: kind, value: formatProposalNumber(document) },
        { label: 'Job address', value: client.address },
        ...listScheduleFacts(document),
      ].filter((fact) => fact.value),
      action: {
        label: hasFixedPrice(pricing.method) ? 'Review and sign online' : 'View online',
        url: version.linkUrl,
      },
      footnote: `The PDF is attached, and the link is private to you. Replies go to ${sender.email}.`,
    },
    attachments: [
      { filename: buildPdfName(document), content: pdfBytes, contentType: PDF_MIME_TYPE },
    ],
  };
}

// Completes sample fields into a document as sync would have stored it.

import { applyStampedWrite, createStamp, stampFields } from '../../lib/stamps.js';

// The oldest possible stamp, so that any edit wins over sample data whatever the device's clock says.
const SAMPLE_STAMP = createStamp({ now: 0, writerId: 'sample' });

export function buildStoredDocument(fields) {
  return applyStampedWrite(null, stampFields(fields, SAMPLE_STAMP));
}

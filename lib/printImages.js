// How far each image of a proposal is scaled and compressed for print.

// Twelve photos and a cover take at most 3.3 MB, which leaves room for the text in a 4 MB PDF.
export const PRINT_IMAGE_LIMITS = {
  logo: { maxEdge: 600, maxBytes: Infinity },
  photo: { maxEdge: 1000, maxBytes: 220 * 1024 },
  page: { maxEdge: 1800, maxBytes: 700 * 1024 },
};

const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif'];
const PNG_ENCODING = { format: 'png', quality: 1 };
const JPEG_ENCODINGS = [0.8, 0.6, 0.4, 0.2].map((quality) => ({ format: 'jpeg', quality }));

/** Returns the limits for the largest use of the image `file` in `document`. */
export function getPrintImageLimits(document, file) {
  if (document.company.logo?.id === file.id) return PRINT_IMAGE_LIMITS.logo;
  const isFullWidth = document.pages.some((page) => page.file?.id === file.id);
  return isFullWidth ? PRINT_IMAGE_LIMITS.page : PRINT_IMAGE_LIMITS.photo;
}

/** Scales a size down, never up, so that its longer edge is at most `maxEdge`. */
export function fitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/**
 * Resolves to a data URI in the best encoding that fits `maxBytes`, or else in the smallest.
 * `encodeBase64` takes { format, quality }. PNG is tried first if `mimeType` can be transparent.
 */
export async function encodeWithinLimit({ mimeType, maxBytes, encodeBase64 }) {
  const losslessEncodings = TRANSPARENT_MIME_TYPES.includes(mimeType) ? [PNG_ENCODING] : [];
  let dataUri;
  for (const encoding of [...losslessEncodings, ...JPEG_ENCODINGS]) {
    const base64 = await encodeBase64(encoding);
    dataUri = `data:image/${encoding.format};base64,${base64}`;
    const sizeBytes = (base64.length * 3) / 4;
    if (sizeBytes <= maxBytes) break;
  }
  return dataUri;
}

// Builds the tel: and mailto: URLs for a client's contact details.

const FIRST_NUMBER_PATTERN = /\+?\(?\d[\d\s().\u2010-\u2015-]*/;

/** Dials the first number in `phoneText`, without an extension or a remark such as "(cell)". */
export function buildPhoneUrl(phoneText) {
  const [number = ''] = phoneText.match(FIRST_NUMBER_PATTERN) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function buildMailUrl(address) {
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
}

// A template tag for HTML that escapes every interpolated value, so that users' text stays text.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Markup and arrays of it nest; null, undefined and false render nothing. String() ends it. */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}

/** Marks `source`, such as the app's own style sheet, as markup. Never pass it users' text. */
export function trustMarkup(source) {
  return new Markup(source);
}

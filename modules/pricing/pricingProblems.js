// Locates the problems of the send checks on the screen's tabs and fields.

const OPTION_FIELD_PATTERN = /^(upgrade|payment|allowance)/;

export function getProblemTab({ field }) {
  return OPTION_FIELD_PATTERN.test(field) ? 'options' : 'price';
}

export function findProblemMessage(problems, field) {
  return problems.find((problem) => problem.field === field)?.message;
}

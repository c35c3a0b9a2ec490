// Finds and presses controls by role and name. `parent` is a page or a locator.

export const getButton = (parent, name) => parent.getByRole('button', { name, exact: true });
export const getField = (parent, name) => parent.getByRole('textbox', { name, exact: true });
export const getHeading = (parent, name) => parent.getByRole('heading', { name, exact: true });

export const pressButton = (parent, name) => getButton(parent, name).click();

// The match is not exact, because a tab's name ends with the count on its badge.
export const openTab = (parent, name) => parent.getByRole('tab', { name }).click();

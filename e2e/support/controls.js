/** `scope` is a page or a locator. Names match exactly. */
const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });
const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const sheet = page => page.getByRole('dialog');
const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true, level: 1 });

/** Text on the screen in front. The stack and the tabs keep other screens mounted behind it. */
const shown = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

/** A drone's or a document's card, by its name or title. */
const card = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });

module.exports = { button, card, field, heading, radio, sheet, shown };

// What a person does on a screen. Controls are found by role and name, as a screen reader would.
// A string must match the whole name or text; pass a RegExp to match a part.

// Screens beneath the one in front stay in the page, hidden.
const shown = (locator) => locator.filter({ visible: true });

export const control = (scope, name, role = 'button') =>
  shown(scope.getByRole(role, { name, exact: true }));

export const text = (scope, wanted) => shown(scope.getByText(wanted, { exact: true }));

export const field = (scope, label) =>
  shown(scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea')));

// A sheet or dialog comes last in the page, so `last` prefers it to what it covers.
export const tap = (scope, name, role) => control(scope, name, role).last().click();
export const fill = (scope, label, value) => field(scope, label).last().fill(value);

export const see = (scope, wanted) => text(scope, wanted).first().waitFor();
export const seeNo = (scope, wanted) => text(scope, wanted).first().waitFor({ state: 'hidden' });

export async function signIn(page, app, contact) {
  await fill(page, /^E-mail/, contact);
  await tap(page, 'Send code');
  await see(page, 'Enter your code');
  await fill(page, 'Code', app.codeFor(contact));
}

export async function setUpProfile(page, { displayName, username, city = 'Kathmandu' }) {
  await fill(page, 'Display name', displayName);
  await fill(page, 'Username', username);
  await tap(page, /^City/);
  await fill(page, 'Search', city);
  await tap(page, new RegExp(`^${city},`));
  await control(page, 'Futsal', 'checkbox').check();
  await tap(page, 'Intermediate', 'radio');
  await tap(page, 'Agree and save');
}

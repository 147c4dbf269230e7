import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string) {
  return within.getByRole('button', { name, exact: true });
}

/** A screen's title. */
export function heading(page: Page, name: string) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

export async function signIn(page: Page, { username, password }) {
  await page.getByLabel('Username', { exact: true }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export function field(within: Page | Locator, name: string) {
  return within.getByRole('textbox', { name, exact: true });
}

/** One choice of an `<app-segmented>`. */
export function segment(within: Page | Locator, name?: string | RegExp) {
  return within.locator('ion-segment').getByRole('tab', { name });
}

export function expectChosen(choice: Locator) {
  return expect(choice).toHaveAttribute('aria-selected', 'true');
}

/** The open sheet or question. A sheet's role is in Ionic's shadow tree, and its content is not. */
export function dialog(page: Page, name?: string | RegExp) {
  const named = page.getByRole('dialog', { name });
  return page.locator('ion-modal').filter({ has: named }).or(page.getByRole('alertdialog', { name }));
}

/** Opens an `<ion-select>` and chooses by name or by position. */
export async function select(page: Page, label: string, option: string | RegExp | number) {
  await page
    .locator('ion-select')
    .filter({ has: page.getByRole('button', { name: label }) })
    .click();
  const list = page.locator('ion-popover');
  await (
    typeof option === 'number'
      ? list.getByRole('radio').nth(option)
      : list.getByRole('radio', { name: option })
  ).click();
  await expect(list).toHaveCount(0);
}

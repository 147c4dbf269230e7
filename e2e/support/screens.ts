import type { Locator, Page } from '@playwright/test';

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

import { expect, type Locator, type Page } from '@playwright/test';

/** Screens further back in a stack stay in the page, hidden. */
export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words).filter({ visible: true }).first();
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

export function inSheet(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Presses a button that asks for a file. */
export async function attach(page: Page, label: string, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: '', buffer });
}

/** Follows the sidebar at a desk; on a phone, a tab or a line under More. */
export async function goTo(page: Page, name: string): Promise<void> {
  const tab = (label: string): Locator => page.getByRole('navigation').getByText(label, { exact: true });
  await tab('More').waitFor();
  if (await tab(name).isVisible()) return tab(name).click();
  await tab('More').click();
  await page.getByRole('main').getByRole('button').getByText(name, { exact: true }).click();
}

/** From the sign-in screen, with the code that the server mails. */
export async function signIn(
  page: Page,
  world: { outbox: { mail: { to: string; text: string }[] } },
  email: string,
): Promise<void> {
  const codes = (): string[] =>
    world.outbox.mail
      .filter(({ to }) => to === email)
      .flatMap((mail) => /code is (\d{6})\b/.exec(mail.text)?.[1] ?? []);
  const earlier = codes().length;
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect.poll(() => codes().length).toBe(earlier + 1);
  const code = page.getByRole('textbox', { name: 'Code', exact: true });
  await code.fill(codes()[earlier] ?? '');
  await button(page, 'Sign in').click();
  await expect(code).toBeHidden();
}

export async function openProfile(page: Page): Promise<void> {
  await goTo(page, 'More');
  await button(page, /Profile/).click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openProfile(page);
  await button(page, 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
}

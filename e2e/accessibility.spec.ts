import { expect } from '@playwright/test';
import { audit } from './support/accessibility';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, field, goTo, openProfile, text } from './support/steps';

for (const colorScheme of ['light', 'dark'] as const)
  test.describe(`WCAG 2.2 AA in ${colorScheme} mode`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('sign-in', async ({ page }) => {
      await page.goto('/');
      await field(page, 'Email').fill('not an address');
      await button(page, 'Email me a code').click();
      await expect(text(page, 'Enter an email address')).toBeVisible();
      await audit(page, 'sign-in');
    });

    test("a resident's screens", async ({ building, openAs }) => {
      const resident = await building.resident('4B');
      await reportRepair(resident, 'The tap drips all night');
      const page = await openAs(resident);
      await expect(text(page, 'The tap drips all night')).toBeVisible();
      await audit(page, 'home');
      await goTo(page, 'Requests');
      await button(page, 'New request').click();
      await button(page, 'Send request').click();
      await expect(text(page, /Choose one|This is required/)).toBeVisible();
      await audit(page, 'new request');
      await page.goBack();
      await expect(text(page, 'The tap drips all night')).toBeVisible();
      await audit(page, 'requests');
      await text(page, 'The tap drips all night').click();
      await expect(button(page, 'Cancel request')).toBeVisible();
      await audit(page, 'request');
      await button(page, 'Cancel request').click();
      await expect(button(page, 'Keep it')).toBeVisible();
      await audit(page, 'confirmation');
      await page.goto('/');
      await openProfile(page);
      await audit(page, 'profile');
    });

    test("a manager's screens", async ({ building, openAs }) => {
      await reportRepair(await building.resident('4B', { name: 'Ada Quill' }), 'The tap drips all night');
      const page = await openAs(await building.staff('manager'));
      await goTo(page, 'Residents');
      await expect(text(page, 'Ada Quill')).toBeVisible();
      await audit(page, 'residents');
      await goTo(page, 'Maintenance');
      await expect(text(page, 'The tap drips all night')).toBeVisible();
      await audit(page, 'queue');
      await text(page, 'The tap drips all night').click();
      await expect(button(page, 'Start work')).toBeVisible();
      await audit(page, 'request');
    });
  });

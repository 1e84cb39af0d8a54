import { expect, test } from 'vitest';
import { serveSettings } from '../core/config';
import { settingsPage } from './settings-page';

test('every setting says what it means', () => {
  expect(Object.keys(serveSettings.shape).filter((name) => !serveSettings.shape[name].description)).toEqual(
    [],
  );
});

test('the manual holds the settings as they are defined', async () => {
  await expect(settingsPage()).toMatchFileSnapshot('../../../docs/settings.md');
});

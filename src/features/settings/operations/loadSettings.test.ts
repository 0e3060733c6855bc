import { createTestContext } from '../../../../test/createTestContext';
import { loadSettings } from './loadSettings';
import { readCachedSettings } from './readCachedSettings';
import { updateSettings } from './updateSettings';

it('keeps the currency of the region at first launch', async () => {
  const context = await createTestContext({ locale: { currencyCode: 'KRW' } });
  await loadSettings(context);

  context.services.deviceLocale.setLocaleInfo({ currencyCode: 'JPY' });

  expect((await loadSettings(context)).defaultCurrency).toBe('KRW');
});

it('caches a changed setting for the next launch', async () => {
  const context = await createTestContext();

  await updateSettings(context, { language: 'ja' });

  expect((await readCachedSettings(context.services)).language).toBe('ja');
});

it('uses the defaults when the cache is damaged', async () => {
  const { services } = await createTestContext();

  await services.settingsCache.write('{"language":');

  expect((await readCachedSettings(services)).language).toBe('system');
});

it('stores a setting even if the cache cannot be written', async () => {
  const context = await createTestContext();
  jest.spyOn(context.services.settingsCache, 'write').mockRejectedValue(new Error('Write failed'));

  await updateSettings(context, { alertHour: 18 });

  expect((await loadSettings(context)).alertHour).toBe(18);
});

import { createFakeDeviceLocale } from '../../test/fakes/device';
import { createLocalization } from './createLocalization';

it('translates and formats in the resolved language', () => {
  const localeInfo = createFakeDeviceLocale({ languageCodes: ['ja'] }).getLocaleInfo();

  const { language, t, formatters } = createLocalization({ language: 'system' }, localeInfo);

  expect(language).toBe('ja');
  expect(t('common.save')).toBe('保存');
  expect(formatters.formatDay('2027-03-01')).toBe('2027年3月1日');
});

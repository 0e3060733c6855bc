import { buildAlertDate, buildAmount, buildField } from '../../../test/builders';
import { createFakeDeviceLocale } from '../../../test/fakes/device';
import { createLocalization } from '../../i18n/createLocalization';
import { describeLoggedValue, describePhotoChange, summarizeChange } from './describeChange';

const localization = createLocalization(
  { language: 'en' },
  createFakeDeviceLocale().getLocaleInfo(),
);

function buildPhotoValue(photoIds: string[]) {
  return photoIds.length === 0 ? null : { type: 'photo', photos: photoIds.map(id => ({ id })) };
}

it.each([
  ['amount', buildAmount(4500, 'KRW'), '₩4,500'],
  ['text', null, 'Not set'],
  ['switch', null, 'Off'],
  [
    'alertDate',
    buildAlertDate('2027-03-01', [0, 3]),
    'Mar 1, 2027 (Reminder: On the day · 3 days before)',
  ],
  ['alertDate', buildAlertDate('2027-03-01', []), 'Mar 1, 2027 (No reminder)'],
  ['number', { type: 'text', text: 'Before retyping' }, 'Before retyping'],
])('describes a %s field’s value %j as "%s"', (type, value, expectedText) => {
  expect(describeLoggedValue(buildField('Field', type), value, localization)).toBe(expectedText);
});

it.each([
  [[3], 'Mar 8, 2027'],
  [[7], 'Mar 8, 2027 (Reminder: 7 days before)'],
])('summarizes an alert date whose offsets go from [3] to %j as "%s"', (offsets, expectedText) => {
  const change = {
    oldValue: buildAlertDate('2027-03-01', [3]),
    newValue: buildAlertDate('2027-03-08', offsets),
  };

  const { newValue } = summarizeChange(buildField('Expiry', 'alertDate'), change, localization);

  expect(newValue).toBe(expectedText);
});

it.each([
  [[], ['a', 'b'], '2 photos added'],
  [['a'], [], '1 photo removed'],
  [['a', 'b'], ['c'], '1 photo added · 2 photos removed'],
  [['a', 'b'], ['b', 'a'], 'Cover photo changed'],
  [['a', 'b', 'c'], ['a', 'c', 'b'], 'Photos reordered'],
])('describes a change of photos from %j to %j as "%s"', (oldIds, newIds, expectedText) => {
  const change = { oldValue: buildPhotoValue(oldIds), newValue: buildPhotoValue(newIds) };

  expect(describePhotoChange(localization.t, change)).toBe(expectedText);
});

import { buildCategory, buildField } from '../../../test/builders';
import { isRestorableValue } from './restorableValue';

it.each([
  [
    'a value of the field’s type',
    buildField('Shop', 'text'),
    { type: 'text', text: 'Market' },
    true,
  ],
  ['an empty optional value', buildField('Shop', 'text'), null, true],
  ['an empty required value', buildField('Shop', 'text', { isRequired: true }), null, false],
  [
    'a value from before a change of type',
    buildField('Shop', 'url'),
    { type: 'text', text: 'Market' },
    false,
  ],
  ['an empty photo value', buildField('Photos', 'photo'), null, false],
])('decides whether %s is restorable', (_name, field, value, expectedResult) => {
  expect(isRestorableValue(buildCategory('Things', [field]), field, value)).toBe(expectedResult);
});

import { createId } from '../../id';
import { DEFAULT_SORT } from '../../itemQuery';
import { encodeTab, tabRecordSchema } from './tabRecord';

const reference = { categoryId: createId(), fieldId: createId() };
const day = { type: 'date', day: '2027-03-01' };

it.each([
  { operator: 'inCategory', categoryId: reference.categoryId },
  { operator: 'anyTextContains', categoryId: null, value: 'tea' },
  { operator: 'before', ...reference, fieldType: 'date', value: day },
  { operator: 'between', ...reference, fieldType: 'date', value: { from: day, to: day } },
  { operator: 'hasTag', ...reference, fieldType: 'tags', value: 'gift' },
  { operator: 'withinNextDays', ...reference, fieldType: 'alertDate', value: 7 },
  { operator: 'isOff', ...reference, fieldType: 'switch' },
])('reads the $operator condition that it wrote', condition => {
  const tab = {
    id: createId(),
    name: 'Tab',
    matchMode: 'any',
    conditions: [condition],
    sort: DEFAULT_SORT,
    updatedAt: 1,
  };

  expect(tabRecordSchema.parse(encodeTab(tab))).toEqual(tab);
});

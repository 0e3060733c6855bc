import { addFields, LATER, LATEST } from '../../../../test/backup/recordBuilders';
import { buildCategory, buildField } from '../../../../test/builders';
import { deriveFieldId } from '../../deriveFieldId';
import { createCategoryMerge } from './categoryMerge';

it('adds the backup’s version of a copy that an earlier merge made', () => {
  const price = buildField('Price', 'amount');
  const coffee = buildCategory('Coffee', [price]);
  const gifts = buildCategory('Gifts', [], { updatedAt: LATEST });
  const editedCopy = { ...price, id: deriveFieldId(price, gifts), label: 'Cost', updatedAt: LATER };
  const merge = createCategoryMerge({
    local: [coffee, gifts],
    incoming: [coffee, addFields(gifts, editedCopy)],
  });

  merge.getFieldMapper('incoming', coffee.id, gifts.id).mapFieldId(price.id);

  expect(merge.getCategory(gifts.id).fields.slice(1)).toEqual([editedCopy]);
});

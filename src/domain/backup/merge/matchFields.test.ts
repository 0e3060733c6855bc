import { addFields, changeField } from '../../../../test/backup/recordBuilders';
import { buildCategory, buildField, getField } from '../../../../test/builders';
import { deriveFieldId } from '../../deriveFieldId';
import { matchFields } from './matchFields';

it('derives the id that earlier versions stored, so that they are found again', () => {
  const field = buildField('Size', 'text', { id: '00000000-0000-4000-8000-000000000001' });
  const target = buildCategory('Clothes', [], { id: '00000000-0000-4000-8000-000000000002' });

  expect(deriveFieldId(field, target)).toBe('39656130-6435-5539-b537-376131613761');
});

it('matches the title fields of two categories whatever their labels', () => {
  const source = changeField(buildCategory('Food'), 'Title', { label: 'Name' });
  const target = buildCategory('Gifts', [buildField('Name', 'text')]);

  expect([...matchFields(source, target).values()]).toEqual([getField(target, 'Title').id]);
});

it('does not match two fields with one label to the same field', () => {
  const source = buildCategory('Food', [buildField('Note', 'text'), buildField('Note', 'text')]);
  const target = buildCategory('Gifts', [buildField('Note', 'text')]);

  expect(new Set(matchFields(source, target).values()).size).toBe(3);
});

it('does not match a retyped field to a copy that the source also has', () => {
  const size = buildField('Size', 'text');
  const clothes = buildCategory('Clothes', [size]);
  const source = addFields(clothes, {
    ...size,
    id: deriveFieldId(size, clothes),
    label: 'Size (2)',
  });
  const target = changeField(source, 'Size', { type: 'tags' });

  expect(new Set(matchFields(source, target).values()).size).toBe(3);
});

import { buildCategory, buildField } from '../../test/builders';
import { getTitleField } from './category';
import type { Field } from './field';
import type { FieldDraft } from './fieldDraft';
import { transferDrafts } from './transferDrafts';

const SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };
const PHOTO = { id: 'photo', width: 400, height: 300, createdAt: 0 };

function transferDraft(source: Field, target: Field, draft: FieldDraft) {
  return transferDrafts(
    { [source.id]: draft },
    buildCategory('Source', [source]),
    buildCategory('Target', [target]),
    SEPARATORS,
  );
}

it('transfers the title to a title field with another label', () => {
  const source = buildCategory('Books');
  const nameField = buildField('Name', 'text', { isRequired: true });
  const target = buildCategory('Food', [], { fields: [nameField, buildField('Title', 'text')] });
  const draft: FieldDraft = { type: 'text', text: 'Miso' };

  const { drafts } = transferDrafts(
    { [getTitleField(source).id]: draft },
    source,
    target,
    SEPARATORS,
  );

  expect(drafts).toEqual({ [nameField.id]: draft });
});

it.each<[string, Field, Field, FieldDraft]>([
  [
    'text under the same label in another case',
    buildField('Notes', 'text'),
    buildField('notes', 'text'),
    { type: 'text', text: 'Gift' },
  ],
  [
    'an invalid amount as typed',
    buildField('Price', 'amount'),
    buildField('Price', 'amount'),
    { type: 'amount', text: '1..', currency: 'EUR' },
  ],
  [
    'photos under another label',
    buildField('Photos', 'photo'),
    buildField('Cover', 'photo'),
    { type: 'photo', photos: [PHOTO] },
  ],
  [
    'pending tag text under another label',
    buildField('Tags', 'tags'),
    buildField('Genres', 'tags'),
    { type: 'tags', tags: [], pendingText: 'no' },
  ],
])('transfers %s', (_name, source, target, draft) => {
  expect(transferDraft(source, target, draft)).toEqual({
    drafts: { [target.id]: draft },
    unmatchedFields: [],
  });
});

it.each<[string, Field, Field, FieldDraft]>([
  [
    'text under another label',
    buildField('Author', 'text'),
    buildField('Brand', 'text'),
    { type: 'text', text: 'Sōseki' },
  ],
  [
    'a number with another unit',
    buildField('Weight', 'number', { options: { unit: 'g' } }),
    buildField('Weight', 'number', { options: { unit: 'kg' } }),
    { type: 'number', text: '254' },
  ],
  [
    'a choice that the target lacks',
    buildField('Status', 'dropdown', { options: { choices: ['Read'] } }),
    buildField('Status', 'dropdown', { options: { choices: ['Open'] } }),
    { type: 'dropdown', text: 'Read' },
  ],
  [
    'more photos than the target allows',
    buildField('Photos', 'photo'),
    buildField('Photos', 'photo', { options: { maxPhotos: 1 } }),
    { type: 'photo', photos: [PHOTO, PHOTO] },
  ],
])('reports %s as unmatched', (_name, source, target, draft) => {
  expect(transferDraft(source, target, draft)).toEqual({ drafts: {}, unmatchedFields: [source] });
});

it('ignores an empty draft', () => {
  const transfer = transferDraft(buildField('Author', 'text'), buildField('Brand', 'text'), {
    type: 'text',
    text: ' ',
  });

  expect(transfer).toEqual({ drafts: {}, unmatchedFields: [] });
});

import { buildField } from '../../test/builders';
import {
  buildEditedField,
  changeFieldType,
  createFieldEdit,
  renameChoice,
  validatePendingChoice,
  validateUnit,
} from './fieldEdit';

function createDropdownEdit(choices: string[]) {
  return createFieldEdit(buildField('Size', 'dropdown', { options: { choices } }));
}

describe('changeFieldType', () => {
  it.each([
    ['photo', { isRequired: true, isShownOnCard: false, isRepeatable: false }],
    ['alertDate', { isRequired: true, isShownOnCard: true, isRepeatable: false }],
    ['switch', { isRequired: false, isShownOnCard: true, isRepeatable: true }],
  ])('keeps only the flags that a %s field can have', (type, expectedFlags) => {
    const flags = { isRequired: true, isShownOnCard: true, isRepeatable: true };
    const edit = createFieldEdit(buildField('Notes', 'text', flags));

    expect(changeFieldType(edit, type, edit).field).toMatchObject({ type, ...expectedFlags });
  });

  it('restores the options when the initial type is chosen again', () => {
    const initialEdit = createDropdownEdit(['S', 'M']);
    const textEdit = changeFieldType(initialEdit, 'text', initialEdit);

    expect(changeFieldType(textEdit, 'dropdown', initialEdit).field.options).toEqual({
      choices: ['S', 'M'],
    });
  });

  it('discards the renames of a field that is no longer a dropdown', () => {
    const initialEdit = createDropdownEdit(['S']);
    const renamedEdit = renameChoice(initialEdit, { from: 'S', to: 'Small' });

    expect(changeFieldType(renamedEdit, 'text', initialEdit).choiceRenames).toEqual([]);
  });
});

it.each([
  [[], '', 'noChoices'],
  [[], 'S', undefined],
  [['S'], ' ', undefined],
  [['S'], 's', 'choiceTaken'],
])(
  'reports choices %j with the pending choice %j as %s',
  (choices, pendingChoice, expectedCode) => {
    expect(validatePendingChoice({ ...createDropdownEdit(choices), pendingChoice })?.code).toBe(
      expectedCode,
    );
  },
);

it('rejects a unit of 121 characters', () => {
  const field = buildField('Weight', 'number', { options: { unit: 'x'.repeat(121) } });

  expect(validateUnit(field)).toEqual({ code: 'tooLong', params: { max: 120 } });
});

describe('buildEditedField', () => {
  it('adds the text left in the choice input', () => {
    const edit = { ...createDropdownEdit(['S']), pendingChoice: ' M ' };

    expect(buildEditedField(edit).options).toEqual({ choices: ['S', 'M'] });
  });

  it('trims the label and the unit', () => {
    const edit = createFieldEdit(buildField(' Weight ', 'number', { options: { unit: ' kg ' } }));

    expect(buildEditedField(edit)).toMatchObject({ label: 'Weight', options: { unit: 'kg' } });
  });
});

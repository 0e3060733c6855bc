import { buildFieldOfEveryType } from '../../test/arbitraries';
import { buildAmount, buildCategory, getField } from '../../test/builders';
import { buildCondition } from '../../test/tabBuilders';
import {
  createConditionDraft,
  setDraftCategory,
  setDraftOperand,
  setDraftOperator,
  setDraftSubject,
  setDraftText,
  toConditionDraft,
} from './conditionDraft';
import { parseConditionDraft } from './parseConditionDraft';

const SEPARATORS = { decimalSeparator: ',', groupingSeparator: '.' };
const category = buildCategory('Everything', buildFieldOfEveryType());
const otherCategory = buildCategory('Other');

function buildDraft(fieldType, operator, text = '') {
  const draft = setDraftSubject(
    createConditionDraft(category.id),
    getField(category, fieldType),
    'USD',
  );
  return setDraftText(setDraftOperator(draft, operator, 'USD'), text);
}

function buildRangeDraft(fieldType, operand, endOperand) {
  return { ...buildDraft(fieldType, 'between'), operand, endOperand };
}

function parseDraft(draft) {
  return parseConditionDraft(draft, [category, otherCategory], SEPARATORS);
}

describe('editing', () => {
  it('starts a date condition as within the next 7 days', () => {
    const draft = setDraftSubject(
      createConditionDraft(category.id),
      getField(category, 'alertDate'),
      'USD',
    );

    expect(parseDraft(draft).condition).toMatchObject({ operator: 'withinNextDays', value: 7 });
  });

  it('compares an alert date with a plain date', () => {
    expect(buildDraft('alertDate', 'before').operand).toEqual({ type: 'date', day: null });
  });

  it.each([
    ['number', 'greaterThan', 'between', '5', '5'],
    ['email', 'contains', 'equals', 'shop@', 'shop@'],
    ['dropdown', 'contains', 'equals', 'Ne', ''],
  ])(
    'carries the %s operand of %s to %s: "%s" becomes "%s"',
    (fieldType, oldOperator, newOperator, text, expectedText) => {
      const draft = setDraftOperator(buildDraft(fieldType, oldOperator, text), newOperator, 'USD');

      expect(draft.operand).toEqual({ type: fieldType, text: expectedText });
    },
  );

  it('keeps the text of a search that is narrowed to one field', () => {
    const searchDraft = setDraftCategory(
      setDraftText(createConditionDraft(null), 'tea'),
      category.id,
    );

    const draft = setDraftSubject(searchDraft, getField(category, 'Title'), 'USD');

    expect(parseDraft(draft).condition).toEqual(
      buildCondition(category, 'Title', 'contains', 'tea'),
    );
  });

  it('clears the field when the category changes', () => {
    const draft = setDraftCategory(buildDraft('switch', 'isOn'), otherCategory.id);

    expect(draft).toMatchObject({ categoryId: otherCategory.id, field: null, operator: null });
  });

  it('gives both ends of an amount range the currency chosen for one', () => {
    const endOperand = { type: 'amount', text: '9', currency: 'EUR' };

    const draft = setDraftOperand(buildDraft('amount', 'between', '5'), 'endOperand', endOperand);

    expect(draft.operand).toEqual({ type: 'amount', text: '5', currency: 'EUR' });
  });

  it('keeps the currency of a stored comparison that becomes a range', () => {
    const condition = buildCondition(category, 'amount', 'greaterThan', buildAmount(5, 'EUR'));

    const draft = setDraftOperator(
      toConditionDraft(condition, [category], SEPARATORS, 'USD'),
      'between',
      'USD',
    );

    expect(draft.endOperand).toEqual({ type: 'amount', text: '', currency: 'EUR' });
  });
});

describe('a stored condition', () => {
  const day = { type: 'date', day: '2027-03-01' };

  it.each([
    { operator: 'inCategory', categoryId: category.id },
    { operator: 'anyTextContains', categoryId: null, value: 'green tea' },
    buildCondition(category, 'dropdown', 'equals', { type: 'dropdown', text: 'New' }),
    buildCondition(category, 'url', 'contains', 'example'),
    buildCondition(category, 'phone', 'contains', '(202)'),
    buildCondition(category, 'number', 'greaterThan', { type: 'number', scaled: -2_750_000 }),
    buildCondition(category, 'amount', 'lessThan', buildAmount(4500, 'KRW')),
    buildCondition(category, 'amount', 'between', {
      from: buildAmount(5, 'EUR'),
      to: buildAmount(5, 'EUR'),
    }),
    buildCondition(category, 'date', 'before', day),
    buildCondition(category, 'alertDate', 'after', day),
    buildCondition(category, 'date', 'withinNextDays', 0),
    buildCondition(category, 'tags', 'hasTag', 'camping'),
    buildCondition(category, 'switch', 'isOn'),
    buildCondition(category, 'checkbox', 'isOff'),
  ])('is unchanged by a round trip through its draft: $operator', condition => {
    const draft = toConditionDraft(condition, [category], SEPARATORS, 'USD');

    expect(parseDraft(draft)).toEqual({ condition });
  });

  it('needs a subject after its field is deleted', () => {
    const categories = [{ ...category, fields: category.fields.slice(0, 1) }];

    const draft = toConditionDraft(
      buildCondition(category, 'switch', 'isOff'),
      categories,
      SEPARATORS,
      'USD',
    );

    expect(parseDraft(draft)).toEqual({ issues: { subject: { code: 'required' } } });
  });

  it('needs a category after its category is deleted', () => {
    const condition = {
      operator: 'anyTextContains',
      categoryId: buildCategory('Gone').id,
      value: 'tea',
    };

    const draft = toConditionDraft(condition, [category], SEPARATORS, 'USD');

    expect(parseDraft(draft)).toEqual({ issues: { category: { code: 'required' } } });
  });
});

describe('validation', () => {
  it.each([
    ['text', 'contains', 'required', '  '],
    ['text', 'contains', 'required', '\u0301'],
    ['text', 'contains', 'tooLong', 'a'.repeat(121)],
    ['phone', 'contains', 'invalidNumber', '+'],
    ['tags', 'hasTag', 'required', ''],
    ['dropdown', 'equals', 'required', ''],
    ['date', 'before', 'required', ''],
    ['email', 'equals', 'invalidEmail', 'abc'],
    ['number', 'equals', 'invalidNumber', 'many'],
    ['amount', 'lessThan', 'negativeAmount', '-1'],
    ['date', 'withinNextDays', 'integerOutOfRange', ''],
    ['date', 'withinNextDays', 'integerOutOfRange', '-1'],
    ['date', 'withinNextDays', 'integerOutOfRange', '1,5'],
    ['date', 'withinNextDays', 'integerOutOfRange', '3651'],
  ])('rejects a %s operand of %s as %s (case %#)', (fieldType, operator, expectedCode, text) => {
    const result = parseDraft(buildDraft(fieldType, operator, text));

    expect(result).toEqual({
      issues: { operand: expect.objectContaining({ code: expectedCode }) },
    });
  });

  it('reads a day count in full-width digits', () => {
    expect(parseDraft(buildDraft('date', 'withinNextDays', '３０')).condition.value).toBe(30);
  });

  it('reports both missing ends of a range', () => {
    expect(parseDraft(buildDraft('number', 'between')).issues).toEqual({
      operand: { code: 'required' },
      endOperand: { code: 'required' },
    });
  });

  it.each([
    ['number', { text: '10' }, { text: '9' }],
    ['amount', { text: '5,01', currency: 'EUR' }, { text: '5', currency: 'EUR' }],
    ['date', { day: '2027-01-01' }, { day: '2026-12-31' }],
  ])('rejects a reversed %s range', (type, from, to) => {
    const draft = buildRangeDraft(type, { type, ...from }, { type, ...to });

    expect(parseDraft(draft)).toEqual({ issues: { endOperand: { code: 'reversedRange' } } });
  });
});

import { appendRename, listMovedChoices, validateChoice } from './choices';

describe('validateChoice', () => {
  it.each([
    ['Pantry', undefined],
    ['  ', 'required'],
    [' FRIDGE ', 'choiceTaken'],
    ['x'.repeat(121), 'tooLong'],
  ])('reports %j as %s', (text, expectedCode) => {
    expect(validateChoice(text, ['Fridge'])?.code).toBe(expectedCode);
  });

  it.each([
    [499, null],
    [500, { code: 'tooManyChoices', params: { max: 500 } }],
  ])('checks the limit beside %i other choices', (length, expected) => {
    const otherChoices = Array.from({ length }, (_, index) => `Choice ${index}`);

    expect(validateChoice('Pantry', otherChoices)).toEqual(expected);
  });
});

describe('appendRename', () => {
  const parseRenames = (pairs: string[]) => pairs.map(([from, to]) => ({ from, to }));

  it.each([
    ['a second rename of one choice', ['AB', 'BC'], ['AC']],
    ['a rename that is undone', ['AB', 'BA'], []],
    ['a swap through a temporary name', ['AT', 'BA', 'TB'], ['AB', 'BA']],
    ['a rename of a new choice that reuses a stored name', ['AB', 'AC'], ['AB']],
    ['a rename to the same text', ['AA'], []],
  ])('composes %s', (_name, steps, expected) => {
    expect(parseRenames(steps).reduce(appendRename, [])).toEqual(parseRenames(expected));
  });
});

describe('listMovedChoices', () => {
  it.each([
    [['A', 'B', 'C'], []],
    [['A', 'B', 'C', 'D'], ['D']],
    [
      ['A', 'C'],
      ['B', 'C'],
    ],
    [
      ['B', 'A', 'C'],
      ['A', 'B'],
    ],
  ])('compares A, B, C with %j', (newChoices, expected) => {
    expect(listMovedChoices(['A', 'B', 'C'], newChoices)).toEqual(expected);
  });
});

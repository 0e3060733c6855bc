import fc from 'fast-check';

import { buildExcerpt, buildSnippet } from './snippet';

describe('buildExcerpt', () => {
  it('joins lines', () => {
    expect(buildExcerpt('First line\n\nSecond line')).toBe('First line Second line');
  });

  it('shortens long text without splitting a surrogate pair', () => {
    expect(buildExcerpt(`a${'🍵'.repeat(100)}`)).toBe(`a${'🍵'.repeat(59)}…`);
  });
});

describe('buildSnippet', () => {
  it.each([
    ['Light roast', 'roast', 'Light roast'],
    ['Bought at the farmers market in Busan', 'busan', '…market in Busan'],
    ['Un cadeau de Noël, une belle Écharpe', 'echarpe', '…une belle Écharpe'],
    ['先週の日曜日に駅前の小さな専門店で買った緑茶', '茶', '…の小さな専門店で買った緑茶'],
    ['Light roast', 'dark', null],
  ])('cuts %j around %j', (text, term, expectedSnippet) => {
    expect(buildSnippet(text, [term])).toBe(expectedSnippet);
  });

  it('finds a term at any index of a long text', () => {
    fc.assert(
      fc.property(fc.integer({ min: 13, max: 3000 }), index => {
        const text = `${'가'.repeat(index)}저지방우유`;

        expect(buildSnippet(text, ['저지방우유'])).toBe(`…${'가'.repeat(12)}저지방우유`);
      }),
      { examples: [[498], [998], [1000]] },
    );
  });
});

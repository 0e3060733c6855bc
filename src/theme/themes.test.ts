import Color from 'color';

import { darkTheme, lightTheme } from './themes';

function getContrast(foreground, background) {
  return Color(foreground).contrast(Color(background));
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  const textTokens = ['text', 'textSecondary', 'accent', 'danger', 'warning', 'success'];

  it.each(textTokens)('gives %s a contrast of 4.5 on the background', token => {
    expect(getContrast(colors[token], colors.background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(textTokens)('gives %s a contrast of 4.5 on a surface', token => {
    expect(getContrast(colors[token], colors.surface)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives onAccent a contrast of 4.5 on the accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tints))('gives a %s badge a contrast of 4.5', (_tone, tint) => {
    expect(getContrast(tint.text, tint.background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tints))(
    'gives the action of a %s banner a contrast of 4.5',
    (_tone, tint) => {
      expect(getContrast(colors.accent, tint.background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

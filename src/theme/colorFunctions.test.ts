import Color from 'color';
import fc from 'fast-check';

import { getOpaqueTintColor, getReadableColor, getTintColor } from './colorFunctions';

const colorArbitrary = fc.integer({ min: 0, max: 0xffffff }).map(value => Color(value).hex());

describe('getTintColor', () => {
  it('returns the color at 14% opacity', () => {
    expect(getTintColor('#3478F6')).toBe('rgba(52, 120, 246, 0.14)');
  });
});

describe('getOpaqueTintColor', () => {
  it('blends 14% of the color into the background', () => {
    expect(getOpaqueTintColor('#000000', '#FFFFFF')).toBe('#DBDBDB');
  });
});

describe('getReadableColor', () => {
  it('keeps a color that already has enough contrast', () => {
    expect(getReadableColor('#5250CC', '#FFFFFF')).toBe('#5250CC');
  });

  it('reaches a contrast of 4.5 for any color and background', () => {
    fc.assert(
      fc.property(colorArbitrary, colorArbitrary, (color, background) => {
        const contrast = Color(getReadableColor(color, background)).contrast(Color(background));

        expect(contrast).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });
});

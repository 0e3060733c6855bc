import Color from 'color';

const TINT_OPACITY = 0.14;
const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_COUNT = 25;

/** Returns `color` as a translucent background for an icon or label of that color. */
export function getTintColor(color: string, opacity = TINT_OPACITY): string {
  return Color(color).alpha(opacity).rgb().string();
}

/** Returns the opaque color that `getTintColor(color)` produces over `backgroundColor`. */
export function getOpaqueTintColor(color: string, backgroundColor: string): string {
  return Color(backgroundColor).mix(Color(color), TINT_OPACITY).hex();
}

/** Darkens or lightens `color` until its contrast with `backgroundColor` is at least 4.5:1. */
export function getReadableColor(color: string, backgroundColor: string): string {
  const background = Color(backgroundColor);
  const limit = Color(getContrastingColor(backgroundColor));
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const candidate = Color(color)
      .mix(limit, step / MIX_STEP_COUNT)
      .hex();
    if (Color(candidate).contrast(background) >= MIN_TEXT_CONTRAST) return candidate;
  }
  return limit.hex();
}

function getContrastingColor(backgroundColor: string): string {
  const background = Color(backgroundColor);
  return background.contrast(Color('white')) > background.contrast(Color('black'))
    ? 'white'
    : 'black';
}

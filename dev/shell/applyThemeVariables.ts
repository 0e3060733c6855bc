import { type Colors, darkColors, lightColors } from '../../src/theme/tokens';

/** Exposes the app's color tokens to public/preview.css. */
export function applyThemeVariables(): void {
  for (const token of Object.keys(lightColors) as (keyof Colors)[]) {
    const color = `light-dark(${lightColors[token]}, ${darkColors[token]})`;
    document.documentElement.style.setProperty(`--${token}`, color);
  }
}

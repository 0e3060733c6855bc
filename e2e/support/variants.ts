const LOCALES = { en: 'en-US', ko: 'ko-KR', ja: 'ja-JP' };
const VIEWPORT_HEIGHTS = { 320: 640, 390: 844 };

export type Variant = ReturnType<typeof buildVariant>;

function buildVariant(
  language: keyof typeof LOCALES,
  colorScheme: 'light' | 'dark',
  width: keyof typeof VIEWPORT_HEIGHTS,
) {
  return {
    name: `${language}-${colorScheme}-${width}`,
    language,
    browserOptions: {
      locale: LOCALES[language],
      colorScheme,
      viewport: { width, height: VIEWPORT_HEIGHTS[width] },
    },
  };
}

/** Every pair of language, color scheme and width occurs at least once. */
const VARIANTS = [
  buildVariant('en', 'light', 390),
  buildVariant('en', 'dark', 320),
  buildVariant('ko', 'light', 390),
  buildVariant('ko', 'dark', 320),
  buildVariant('ja', 'light', 320),
  buildVariant('ja', 'dark', 390),
];

function findVariant(name: string): Variant {
  const variant = VARIANTS.find(candidate => candidate.name === name);
  if (!variant) {
    const expectedNames = VARIANTS.map(candidate => candidate.name).join(', ');
    throw new Error(`Unknown variant "${name}" in VARIANTS; expected one of ${expectedNames}`);
  }
  return variant;
}

/** Returns the variants that the comma-separated VARIANTS variable names, or all of them. */
export function selectVariants(): Variant[] {
  return process.env.VARIANTS ? process.env.VARIANTS.split(',').map(findVariant) : VARIANTS;
}

// On the web platform, Metro resolves a font import to the font's URL.
declare module '*.otf' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import boldFontUrl from '../assets/fonts/PretendardJP-Bold.otf';
import regularFontUrl from '../assets/fonts/PretendardJP-Regular.otf';
import semiBoldFontUrl from '../assets/fonts/PretendardJP-SemiBold.otf';
import { fonts } from '../src/theme/tokens';

const FONT_URLS = {
  [fonts.regular]: regularFontUrl,
  [fonts.semiBold]: semiBoldFontUrl,
  [fonts.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** On a phone, the native projects register these fonts. */
export async function loadFonts(): Promise<void> {
  const fontFaces = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) => new FontFace(family, `url("${url}")`).load()),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}

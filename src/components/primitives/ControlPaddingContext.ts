import { createContext } from 'react';

/** Trailing space that aligns a text button or a chip with the glyph of an icon button. */
export const ControlPaddingContext = createContext(0);

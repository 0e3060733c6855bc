import type { Translation } from '../../translation';
import type { selection as english } from '../en/selection';

export const selection: Translation<typeof english> = {};

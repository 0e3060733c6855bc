import type { Translation } from '../../translation';
import type { items as english } from '../en/items';

export const items: Translation<typeof english> = {};

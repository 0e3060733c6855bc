import type { Translation } from '../../translation';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {};

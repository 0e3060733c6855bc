import type { Translation } from '../../translation';
import type { csv as english } from '../en/csv';

export const csv: Translation<typeof english> = {};

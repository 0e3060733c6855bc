import type { Translation } from '../../translation';
import type { pdf as english } from '../en/pdf';

export const pdf: Translation<typeof english> = {};

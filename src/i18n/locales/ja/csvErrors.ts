import type { Translation } from '../../translation';
import type { csvErrors as english } from '../en/csvErrors';

export const csvErrors: Translation<typeof english> = {};

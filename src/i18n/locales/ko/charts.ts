import type { Translation } from '../../translation';
import type { charts as english } from '../en/charts';

export const charts: Translation<typeof english> = {};

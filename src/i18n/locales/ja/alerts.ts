import type { Translation } from '../../translation';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {};

import type { Translation } from '../../translation';
import type { tabs as english } from '../en/tabs';

export const tabs: Translation<typeof english> = {};

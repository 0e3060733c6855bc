import type { Translation } from '../../translation';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {};

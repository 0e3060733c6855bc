import type { Translation } from '../../translation';
import type { backupErrors as english } from '../en/backupErrors';

export const backupErrors: Translation<typeof english> = {};

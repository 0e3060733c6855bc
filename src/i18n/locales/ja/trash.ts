import type { Translation } from '../../translation';
import type { trash as english } from '../en/trash';

export const trash: Translation<typeof english> = {};

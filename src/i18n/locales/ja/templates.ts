import type { Translation } from '../../translation';
import type { templates as english } from '../en/templates';

export const templates: Translation<typeof english> = {};

import type { Translation } from '../../translation';
import type { gallery as english } from '../en/gallery';

export const gallery: Translation<typeof english> = {};

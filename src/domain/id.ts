import uuid from 'react-native-uuid';
import { z } from 'zod';

/** Lowercase only, because ids also name files, and iOS and Android differ in case sensitivity. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export function createId(): string {
  return uuid.v4();
}

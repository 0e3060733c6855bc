import { ALERT_SCHEMA } from './schema/alerts';
import { DEFINITION_SCHEMA } from './schema/definitions';
import { ITEM_SCHEMA } from './schema/items';
import { LIST_SCHEMA } from './schema/lists';
import { STATISTICS_SCHEMA } from './schema/statistics';

/** One statement per element, because the native library silently ignores any after the first. */
export type Migration = readonly string[];

/** A migration's position is the `user_version` that it produces. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [
  [...DEFINITION_SCHEMA, ...ITEM_SCHEMA, ...LIST_SCHEMA, ...ALERT_SCHEMA, ...STATISTICS_SCHEMA],
];

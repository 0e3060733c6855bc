import { CASCADE } from './cascade';

/** value_number is a scaled integer; value_list is a JSON array of tags or alert offsets. */
const VALUE_COLUMN_DEFINITIONS = `value_text TEXT,
    value_number INTEGER,
    value_currency TEXT,
    value_day TEXT,
    value_bool INTEGER,
    value_list TEXT`;

/** A row with a value_number repeats these columns of its item, so that an index covers them. */
const ITEM_COPY_DEFINITIONS = `item_tag_keys TEXT,
    item_deleted_at INTEGER`;

/** What the user records. */
export const ITEM_SCHEMA = [
  // Derived from the item's values: title, title_key, alert_day (the earliest alert date), tag_keys
  // (a sorted JSON array of its current tags' distinct keys) and values_day (its date in statistics).
  `CREATE TABLE item (
    id INTEGER PRIMARY KEY,
    category_id INTEGER NOT NULL REFERENCES category,
    deleted_at INTEGER,
    tag_keys TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    created_day TEXT NOT NULL,
    values_day TEXT NOT NULL,
    alert_day TEXT,
    uuid TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    title_key TEXT NOT NULL
  ) STRICT`,

  // Most rows are both an item's own value and its current value. Where an entry supplies the
  // current value, one row has is_from_entry and the own value has is_superseded. An own number has
  // its item's values_day. The key starts with the field, so that a condition scans only its rows.
  `CREATE TABLE field_value (
    field_id INTEGER NOT NULL REFERENCES field ${CASCADE},
    item_id INTEGER NOT NULL,
    is_superseded INTEGER NOT NULL DEFAULT 0,
    is_from_entry INTEGER NOT NULL DEFAULT 0,
    match_text TEXT,
    distinct_sort_key ANY,
    day TEXT,
    ${VALUE_COLUMN_DEFINITIONS},
    ${ITEM_COPY_DEFINITIONS},
    PRIMARY KEY (field_id, item_id, is_superseded)
  ) STRICT, WITHOUT ROWID`,
  `CREATE VIEW own_value AS SELECT * FROM field_value WHERE is_from_entry = 0`,
  // A key is stored only where it differs: numbers, days and booleans are their own match key, and
  // most values sort by their match key. A switch or checkbox that is off sorts as empty.
  `CREATE VIEW current_value AS SELECT *,
      coalesce(match_text, value_number, value_day, value_bool) AS match_key,
      coalesce(distinct_sort_key, match_text, value_number, value_day, nullif(value_bool, 0))
        AS sort_key
    FROM field_value WHERE is_superseded = 0`,
  // A foreign key on item_id would scan the whole table for each deleted item.
  `CREATE TRIGGER delete_values_of_item AFTER DELETE ON item BEGIN
    DELETE FROM field_value WHERE item_id = OLD.id
      AND field_id IN (SELECT id FROM field WHERE category_id = OLD.category_id);
  END`,

  `CREATE TABLE photo (
    item_id INTEGER NOT NULL REFERENCES item ${CASCADE},
    field_id INTEGER NOT NULL REFERENCES field ${CASCADE},
    sort_order INTEGER NOT NULL,
    uuid TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    PRIMARY KEY (item_id, field_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX photo_by_creation ON photo (created_at, uuid)`,

  `CREATE TABLE repeat_entry (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    item_id INTEGER NOT NULL REFERENCES item ${CASCADE},
    day TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    note TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX repeat_entry_by_item ON repeat_entry (item_id, day, created_at)`,

  // item_id, day and created_at repeat the entry's, so that indexes can cover them.
  `CREATE TABLE repeat_entry_value (
    entry_id INTEGER NOT NULL REFERENCES repeat_entry ${CASCADE},
    field_id INTEGER NOT NULL REFERENCES field ${CASCADE},
    item_id INTEGER NOT NULL,
    day TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    ${VALUE_COLUMN_DEFINITIONS},
    ${ITEM_COPY_DEFINITIONS},
    PRIMARY KEY (entry_id, field_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX repeat_entry_value_by_item ON repeat_entry_value
    (item_id, field_id, day, created_at, entry_id, value_currency, value_number)`,

  // entry is JSON with the id and day of the edited entry, which the row outlives. A change to the
  // entry's date or note has an entry_property instead of a field_id.
  `CREATE TABLE change_log (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    item_id INTEGER NOT NULL REFERENCES item ${CASCADE},
    field_id INTEGER REFERENCES field ${CASCADE},
    changed_at INTEGER NOT NULL,
    old_value TEXT NOT NULL,
    new_value TEXT NOT NULL,
    entry TEXT,
    entry_property TEXT
  ) STRICT`,
  `CREATE INDEX change_log_by_item ON change_log (item_id, changed_at)`,
];

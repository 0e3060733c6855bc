/** value_number is a scaled integer; value_list is a JSON array of tags or alert offsets. */
export const VALUE_COLUMN_DEFINITIONS = `value_text TEXT,
    value_number INTEGER,
    value_currency TEXT,
    value_day TEXT,
    value_bool INTEGER,
    value_list TEXT`;

/** What the user records. Child rows are keyed by their owner, so deletes cascade without a scan. */
export const ITEM_SCHEMA = [
  // title, title_key and alert_day (the earliest alert date) are derived from the item's values.
  `CREATE TABLE item (
    id INTEGER PRIMARY KEY,
    category_id INTEGER NOT NULL REFERENCES category,
    deleted_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    created_day TEXT NOT NULL,
    alert_day TEXT,
    uuid TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    title_key TEXT NOT NULL
  ) STRICT`,

  // day is the item's date in statistics.
  `CREATE TABLE field_value (
    item_id INTEGER NOT NULL REFERENCES item ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
    day TEXT NOT NULL,
    ${VALUE_COLUMN_DEFINITIONS},
    PRIMARY KEY (item_id, field_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE photo (
    item_id INTEGER NOT NULL REFERENCES item ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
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
    item_id INTEGER NOT NULL REFERENCES item ON DELETE CASCADE,
    day TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    note TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX repeat_entry_by_item ON repeat_entry (item_id, day, created_at)`,

  // item_id, day and created_at repeat the entry's, so that indexes can cover them.
  `CREATE TABLE repeat_entry_value (
    entry_id INTEGER NOT NULL REFERENCES repeat_entry ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
    item_id INTEGER NOT NULL,
    day TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    ${VALUE_COLUMN_DEFINITIONS},
    PRIMARY KEY (entry_id, field_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX repeat_entry_value_by_item ON repeat_entry_value
    (item_id, field_id, day, created_at, entry_id, value_currency, value_number)`,

  // entry is JSON with the id and day of the edited entry, which the row outlives.
  `CREATE TABLE change_log (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    item_id INTEGER NOT NULL REFERENCES item ON DELETE CASCADE,
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
    changed_at INTEGER NOT NULL,
    old_value TEXT NOT NULL,
    new_value TEXT NOT NULL,
    entry TEXT
  ) STRICT`,
  `CREATE INDEX change_log_by_item ON change_log (item_id, changed_at)`,
];

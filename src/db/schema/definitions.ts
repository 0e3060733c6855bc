/** What the user designs and chooses: categories, fields, tabs and settings. */
export const DEFINITION_SCHEMA = [
  `CREATE TABLE category (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    is_repeatable INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,

  // The field whose sort_order is 0 is its category's title field.
  `CREATE TABLE field (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    category_id INTEGER NOT NULL REFERENCES category ON DELETE CASCADE,
    label TEXT NOT NULL,
    type TEXT NOT NULL,
    options TEXT NOT NULL,
    is_required INTEGER NOT NULL,
    is_shown_on_card INTEGER NOT NULL,
    is_repeatable INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX field_by_category ON field (category_id, sort_order)`,

  // Conditions name fields by UUID, without a foreign key, so that a tab outlives a deleted field.
  `CREATE TABLE saved_tab (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    match_mode TEXT NOT NULL,
    conditions TEXT NOT NULL,
    sort TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];

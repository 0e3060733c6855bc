import { CASCADE } from './cascade';

/** What lists, search and tabs read. These tables are derived whenever an item is written. */
export const LIST_SCHEMA = [
  `CREATE INDEX item_by_category ON item (category_id, deleted_at)`,
  `CREATE INDEX item_by_deletion ON item (deleted_at) WHERE deleted_at IS NOT NULL`,
  `CREATE INDEX item_by_update ON item (updated_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_creation ON item (created_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_title ON item (title_key) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_alert_day ON item (alert_day) WHERE deleted_at IS NULL`,

  `CREATE TABLE item_search (
    item_id INTEGER PRIMARY KEY REFERENCES item ${CASCADE},
    character_bits INTEGER NOT NULL,
    pair_bits INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    phone_digits TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE tag (
    tag_key TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    use_count INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE item_tag (
    item_id INTEGER NOT NULL REFERENCES item ${CASCADE},
    tag_key TEXT NOT NULL,
    field_id INTEGER NOT NULL REFERENCES field ${CASCADE},
    PRIMARY KEY (item_id, tag_key, field_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER increment_tag_use_count AFTER INSERT ON item_tag BEGIN
    UPDATE tag SET use_count = use_count + 1 WHERE tag_key = NEW.tag_key;
  END`,
  `CREATE TRIGGER decrement_tag_use_count AFTER DELETE ON item_tag BEGIN
    UPDATE tag SET use_count = use_count - 1 WHERE tag_key = OLD.tag_key;
    DELETE FROM tag WHERE tag_key = OLD.tag_key AND use_count = 0;
  END`,
];

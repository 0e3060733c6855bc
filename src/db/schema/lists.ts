import { VALUE_COLUMN_DEFINITIONS } from './items';

const DELETE_OLD_CURRENT_VALUES = `DELETE FROM current_value WHERE item_id = OLD.id
    AND field_id IN (SELECT id FROM field WHERE category_id = OLD.category_id)`;

/** What lists, search and tabs read. These tables are derived whenever an item is written. */
export const LIST_SCHEMA = [
  `CREATE INDEX item_by_category ON item (category_id, deleted_at)`,
  `CREATE INDEX item_by_deletion ON item (deleted_at) WHERE deleted_at IS NOT NULL`,
  `CREATE INDEX item_by_update ON item (updated_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_creation ON item (created_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_title ON item (title_key) WHERE deleted_at IS NULL`,
  `CREATE INDEX item_by_alert_day ON item (alert_day) WHERE deleted_at IS NULL`,

  // Keyed by field, so that a condition scans only its field's rows. A foreign key on item_id would
  // scan the whole table for each deleted item, so triggers remove an item's rows instead.
  `CREATE TABLE current_value (
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
    item_id INTEGER NOT NULL,
    sort_key ANY,
    match_key ANY NOT NULL,
    ${VALUE_COLUMN_DEFINITIONS},
    PRIMARY KEY (field_id, item_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER clear_values_of_deleted_item AFTER DELETE ON item
    BEGIN ${DELETE_OLD_CURRENT_VALUES}; END`,
  // Every write of an item's values assigns category_id, whether or not the item moves.
  `CREATE TRIGGER clear_values_of_rewritten_item AFTER UPDATE OF category_id ON item
    BEGIN ${DELETE_OLD_CURRENT_VALUES}; END`,

  `CREATE TABLE item_search (
    item_id INTEGER PRIMARY KEY REFERENCES item ON DELETE CASCADE,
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
    item_id INTEGER NOT NULL REFERENCES item ON DELETE CASCADE,
    tag_key TEXT NOT NULL,
    field_id INTEGER NOT NULL REFERENCES field ON DELETE CASCADE,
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

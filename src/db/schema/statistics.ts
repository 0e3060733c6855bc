const SET_ITEM_COPIES = `SET item_tag_keys = NEW.tag_keys, item_deleted_at = NEW.deleted_at
      WHERE item_id = NEW.id AND value_number IS NOT NULL`;

export const STATISTICS_SCHEMA = [
  // The category and the field have no foreign key, so that a statistic outlives their deletion.
  `CREATE TABLE custom_statistic (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    category_uuid TEXT NOT NULL,
    field_uuid TEXT NOT NULL,
    aggregation TEXT NOT NULL,
    grouping TEXT NOT NULL,
    chart TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,

  `CREATE INDEX item_by_created_day ON item (created_day) WHERE deleted_at IS NULL`,
  `CREATE INDEX repeat_entry_by_day ON repeat_entry (day, item_id)`,
  // The month precedes the currency, so that monthly totals are read in index order, unsorted.
  ...['field_value', 'repeat_entry_value'].map(
    table => `CREATE INDEX ${table}_by_month ON ${table} (field_id, substr(day, 1, 7), value_currency,
      day, value_number, item_tag_keys, item_id, item_deleted_at)
      WHERE value_number IS NOT NULL AND item_deleted_at IS NULL`,
  ),
  `CREATE TRIGGER copy_item_columns AFTER UPDATE OF tag_keys, deleted_at ON item
    WHEN NEW.tag_keys <> OLD.tag_keys OR NEW.deleted_at IS NOT OLD.deleted_at
  BEGIN
    UPDATE field_value ${SET_ITEM_COPIES}
      AND field_id IN (SELECT id FROM field WHERE category_id = NEW.category_id);
    UPDATE repeat_entry_value ${SET_ITEM_COPIES};
  END`,
];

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
  `CREATE INDEX field_value_by_month ON field_value
    (field_id, substr(day, 1, 7), value_currency, day, value_number)
    WHERE value_number IS NOT NULL`,
  `CREATE INDEX repeat_entry_value_by_month ON repeat_entry_value
    (field_id, substr(day, 1, 7), value_currency, day, value_number, item_id)
    WHERE value_number IS NOT NULL`,
];

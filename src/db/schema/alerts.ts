import { CASCADE } from './cascade';

export const ALERT_SCHEMA = [
  // uuid is also the notification's id. fire_at is the instant last handed to the system, or null;
  // the due instant is computed from fire_day, so a new alert time or time zone rewrites no row.
  `CREATE TABLE alert (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    item_id INTEGER NOT NULL REFERENCES item ${CASCADE},
    field_id INTEGER NOT NULL REFERENCES field ${CASCADE},
    alert_day TEXT NOT NULL,
    offset_days INTEGER NOT NULL,
    fire_day TEXT NOT NULL,
    fire_at INTEGER,
    state TEXT NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'fired', 'cancelled')),
    UNIQUE (item_id, field_id, alert_day, offset_days)
  ) STRICT`,
  `CREATE INDEX alert_by_fire_day ON alert (fire_day) WHERE state = 'scheduled'`,
  `CREATE INDEX alert_by_fire_time ON alert (fire_at)
    WHERE state = 'scheduled' AND fire_at IS NOT NULL`,
  // Only an alert date has both a day and a list.
  `CREATE INDEX field_value_by_alert_day ON field_value (value_day, item_id, field_id, value_list)
    WHERE value_day IS NOT NULL AND value_list IS NOT NULL`,
];

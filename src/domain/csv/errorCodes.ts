export type CsvErrorCode = never;

/** Trailing comments name the `params` that each code's message interpolates. */
export type CsvErrorCode =
  | 'csvFileTooLarge' // max: megabytes
  | 'csvTooManyRows' // max
  | 'csvTooManyColumns' // max
  | 'csvNoRows'
  | 'csvNotText'
  | 'csvUnbalancedQuote' // rowNumber
  | 'csvHasProblems';

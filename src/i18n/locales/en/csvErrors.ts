export const csvErrors = {
  csvFileTooLarge:
    'A CSV file can be up to {{max, number}} MB. Split it into smaller files and import them one at a time.',
  csvTooManyRows:
    'A CSV file can have up to {{max, number}} rows. Split it into smaller files and import them one at a time.',
  csvTooManyColumns:
    'A CSV file can have up to {{max, number}} columns. Remove the ones you don’t need and try again.',
  csvNoRows: 'No rows were found. A CSV file needs a header and at least one row below it.',
  csvNotText:
    'This isn’t a CSV file. In Excel, Numbers or Google Sheets, save or export the sheet as CSV, then choose that file.',
  csvUnbalancedQuote:
    'A quotation mark in row {{rowNumber}} isn’t closed at the end of its cell. Correct it, or save the file as CSV again.',
  csvHasProblems: 'This file still has problems, so nothing was imported.',
};

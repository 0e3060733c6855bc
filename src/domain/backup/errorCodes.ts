/** Trailing comments name the `params` that each code's message interpolates. */
export type BackupErrorCode =
  | 'backupWrongPassword'
  | 'backupNewerFormat'
  | 'backupNotRecognized'
  | 'backupDamaged'
  | 'backupInvalidRecords'
  | 'backupUnsafeEntry'
  | 'backupDataTooLarge' // max
  | 'backupRecordTooLarge' // max
  | 'backupPhotoTooLarge' // max
  | 'backupTooManyEntries' // max
  | 'backupItemTooLarge' // title, max
  | 'backupItemInvalid' // title
  | 'backupTooManyFields'; // name, max

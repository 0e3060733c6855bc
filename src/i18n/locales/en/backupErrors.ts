export const backupErrors = {
  backupWrongPassword: 'Incorrect password',
  backupNewerFormat: 'This backup was made by a newer version. Update Keepist to restore it.',
  backupNotRecognized: 'This file isn’t a Keepist backup. Choose a file whose name ends in .ist.',
  backupDamaged:
    'This backup is incomplete or has been altered, so nothing was changed. Copy or download it again, or try another backup.',
  backupInvalidRecords:
    'This backup holds records that are invalid or don’t fit together, so nothing was changed. Try another backup.',
  backupUnsafeEntry:
    'This file tries to write outside the backup, so it wasn’t opened. Try another backup.',
  backupDataTooLarge:
    'One backup can hold up to {{max, number}} GB of data besides photos. Export fewer categories at a time.',
  backupRecordTooLarge:
    'This backup has a record over the limit of {{max, number}} MB, so nothing was changed.',
  backupPhotoTooLarge:
    'A photo is over the backup limit of {{max, number}} MB, so nothing was changed.',
  backupTooManyEntries:
    'One backup can hold up to {{max, number}} files. Export fewer categories at a time.',
  backupItemTooLarge:
    '“{{title}}” and its history are over the backup limit of {{max, number}} MB for one item. Delete some of its entries, or replace it with a duplicate, which has no history.',
  backupItemInvalid:
    '“{{title}}” has a value that can’t be backed up. Edit and save the item, then try again.',
  backupTooManyFields:
    'Merging would give “{{name}}” more than {{max, number}} fields, so nothing was changed. Delete some of its fields, or choose Replace all.',
};

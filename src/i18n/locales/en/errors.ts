import type { ErrorCode } from '../../../domain/errors';
import { backupErrors } from './backupErrors';
import { csvErrors } from './csvErrors';

export const errors = {
  unexpected: 'An unexpected error occurred. Please try again.',
  cancelled: 'Canceled. Nothing was changed.',
  storageFull:
    'There isn’t enough storage, so nothing was changed. Free up some space and try again.',
  newerDatabase: 'Your data was saved by a newer version. Update Keepist to open it.',
  itemNotFound: 'This item no longer exists.',
  categoryNotFound: 'This category no longer exists.',
  entryNotFound: 'This entry no longer exists.',
  tabNotFound: 'This tab no longer exists.',
  invalidValue: 'The value of “{{label}}” isn’t valid. Check it and try again.',
  categoryNameTaken: 'A category named “{{name}}” already exists.',
  categoryHasItems: 'This category still has items. Move or delete them first.',
  fieldHasValues:
    '“{{label}}” already has values, so its type can’t change. Add a new field instead.',
  tooManyFields: 'A category can have up to {{max, number}} fields.',
  tooManyChoices: 'A dropdown can have up to {{max, number}} choices.',
  tooManyTags: 'A field can hold up to {{max, number}} tags.',
  cameraUnavailable: 'The camera isn’t available. Choose a photo from your library instead.',
  photoAccessDenied:
    'Keepist can’t access your camera or photos. Allow access in your phone’s settings.',
  photoUnreadable: 'This photo couldn’t be read. Try another one.',
  linkUnavailable: 'No app on this phone can open this link.',
  pdfTooManyItems: 'One PDF can hold up to {{max, number}} items. Select fewer and try again.',
  pdfTimeout: 'Creating the PDF took too long. Try again, or export fewer items.',
  pdfFailed: 'The PDF couldn’t be created. Please try again.',
  ...backupErrors,
  ...csvErrors,
} satisfies Record<ErrorCode, string>;

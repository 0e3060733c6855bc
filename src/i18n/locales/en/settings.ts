export const settings = {
  csv: 'CSV import & export',
  preferences: 'Preferences',
  language: 'Language',
  systemLanguage: 'System',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  defaultCurrency: 'Default currency',
  alertTime: 'Alert time',
  retention: {
    title: 'Keep Trash for',
    days_one: '{{count, number}} day',
    days_other: '{{count, number}} days',
    confirmTitle: 'Keep Trash for {{days}} days?',
    confirmMessage_one:
      '{{count, number}} item in Trash will be deleted permanently the next time Keepist starts.',
    confirmMessage_other:
      '{{count, number}} items in Trash will be deleted permanently the next time Keepist starts.',
    confirm: 'Shorten',
  },
  diagnostics: 'Diagnostics',
  diagnosticsNote: 'Nothing is sent. Your items stay on this phone.',
  about: {
    title: 'About Keepist',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    privacyStatement:
      'Keepist has no account and never goes online, so your data stays on this phone until you choose to share it.',
    licenses: 'Licenses',
    fontLicense: 'Typeface © 2021 Kil Hyung-jin. SIL Open Font License 1.1.',
    iconLicense: 'Icons by Pictogrammers. Apache License 2.0.',
    currencyLicense: 'Currency names © Unicode, Inc. Unicode License v3.',
  },
};

export const agreement = {
  export: 'Export PDF',
  fingerprint: 'Fingerprint {{code}}',
  language: 'Language of the document',
  languageModes: {
    en: 'English',
    ja: 'Japanese',
    both: 'Both, side by side',
  },
  legalName: 'Legal name of {{name}} (optional)',
  legalNameHint: 'Legal names stay on this device. Leave them empty to write them in by hand.',
  schedules: 'Add blank schedules of assets and debts',
  create: 'Create PDF',
  disclaimer:
    "The PDF records what one account proposed and the other approved. It isn't notarized, registered or legal advice. Two printouts with the same fingerprint were made from the same agreed rules.",
};

export const couple = {
  names: '{{userName}} & {{partnerName}}',
  ownName: '{{name}} (you)',
  linkedSince: 'Linked since {{date}}',
  formerMember: 'Former member',
  locked: 'This takes two',
  pastLinks: 'Past links',
  linkEnded: 'Your link ended on {{date}}. Any rules and quiz results are still yours to read.',
  unlinkedOn: 'Unlinked on {{date}}',
  unlink: 'Unlink partner',
  unlinkTitle: 'Unlink from {{name}}?',
  unlinkHelp:
    'You both keep your rule history and finished quizzes, read-only. Any pending proposal, open quiz and unrevealed answers are cancelled, and your traits are no longer shared. If you link again, you continue where you left off.',
  confirmUnlink: 'Unlink',
  unlinkedWhileEditing:
    "You two are no longer linked, so this can't be sent. Your text stays on this device.",
};

export const shell = {
  appName: 'Koyubi',
  tabWithTurn: '{{title}}, your turn',
  goHome: 'Go to Home',
  crashed: 'This screen stopped working',
  crashedHelp: 'Your rules and drafts are safe. Try again, or reopen the app.',
  settingsMissing: "This build isn't set up yet",
  settingsMissingHelp: 'Set {{names}} in .env and build again.',
};

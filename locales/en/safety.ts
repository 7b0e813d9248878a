export const safety = {
  title: 'Help and helplines',
  invitation: 'If you feel afraid or unsafe, start here.',
  help: "Violence, threats, forced sex, monitoring and control of money are not ordinary quarrels, and the person on the receiving end is not to blame. If any of these is happening, or someone may hurt themselves, talk to one of these services. You don't have to be sure.",
  privacy:
    "Koyubi keeps no record of this page and tells your partner nothing. Calls and texts do appear in your phone's own history.",
  concern: 'Your safety comes first',
  concernHelp: "What you wrote suggests that someone may be at risk. Koyubi hasn't saved it.",
  dismiss: "That's not my situation. Continue.",
};

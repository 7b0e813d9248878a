export const home = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  locked: 'Link to unlock',
  historyOnly: 'Read your history',
  noRules: 'No rules yet',
  situationsHint: 'Dates, gifts and making up',
  personalityHint: 'Your five traits, side by side',
};

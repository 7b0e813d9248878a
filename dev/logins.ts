export const TEST_PASSWORD = 'pinky-promise';

export const TEST_LOGINS = {
  hana: {
    displayName: 'Hana',
    email: 'hana@example.test',
    description: 'married to Ken, with history',
  },
  ken: { displayName: 'Ken', email: 'ken@example.test', description: 'has a proposal to review' },
  yui: { displayName: 'ゆい', email: 'yui@example.test', description: 'newly linked with Alex' },
  alex: { displayName: 'Alex', email: 'alex@example.test', description: 'newly linked with ゆい' },
  sora: { displayName: 'Sora', email: 'sora@example.test', description: 'solo' },
};

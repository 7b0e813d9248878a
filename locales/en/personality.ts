export const personality = {
  title: 'Personality test',
  intro: 'Ten statements, two minutes',
  introHelp: "See your five traits as a chart, with your partner's laid over it.",
  start: 'Take the test',
  question: 'How well does each describe you?',
  privacy:
    'A linked partner sees your five traits, but never your answers. You can remove your result at any time.',
  ratings: {
    '1': 'Not at all',
    '2': 'Not much',
    '3': 'In between',
    '4': 'Fairly well',
    '5': 'Very well',
  },
  submit: 'See my chart',
  chartLabel: 'Radar chart of the five traits. The values are listed below.',
  fiveTraits: 'The five traits, from 0 to 100',
  solo: 'Link with your partner to see both charts together.',
  partnerPending: 'When {{name}} takes the test, their chart will appear here too.',
  compatibility: 'Compatibility',
  bands: {
    high: 'High',
    balanced: 'Balanced',
    different: 'Different',
  },
  bandHelp: {
    high: 'You described yourselves in similar ways.',
    balanced: "You're alike in some ways and complement each other in others.",
    different: "You each bring something that the other doesn't.",
  },
  closest: 'Closest: {{trait}}',
  furthest: 'Furthest apart: {{trait}}',
  disclaimer:
    'This is a conversation starter, not a validated test or a verdict. How similar two people are says little about how happy they will be (Dyrenforth et al., 2010).',
  retake: 'Retake the test',
  remove: 'Remove my result',
  removeTitle: 'Remove your result?',
  removeHelp: 'Your answers are deleted, and your partner no longer sees your traits.',
  confirmRemove: 'Remove result',
  traits: {
    openness: {
      name: 'Openness',
      axis: 'Open',
      meaning: 'Being open: how much new ideas and experiences attract you.',
      whenClose:
        'Would you rather spend your next free day somewhere new or at an old favorite? Answer at the same moment.',
      whenFar:
        "Name one routine that you'd hate to lose, and one new thing that you'd try for each other.",
    },
    conscientiousness: {
      name: 'Conscientiousness',
      axis: 'Orderly',
      meaning: 'Being orderly: how much you like to plan ahead and finish things.',
      whenClose:
        'Which job at home do you both put off, or both overdo? Decide what good enough looks like.',
      whenFar:
        'What does “tidy” mean to each of you? Pick one place to keep neat and one where mess is fine.',
    },
    extraversion: {
      name: 'Extraversion',
      axis: 'Outgoing',
      meaning: 'Being outgoing: how much energy you get from other people.',
      whenClose: 'How many evenings a month with other people feels right? Compare your numbers.',
      whenFar:
        "How does each of you recharge after a long week? Agree on a signal for “I'm ready to go home”.",
    },
    agreeableness: {
      name: 'Agreeableness',
      axis: 'Agreeable',
      meaning: "Being agreeable: how readily you tune in to other people's feelings.",
      whenClose:
        "When you disagree, who gives way first? Share one small wish that you haven't mentioned.",
      whenFar:
        'When you share a problem, do you want comfort or a solution? Try saying which before you start.',
    },
    stability: {
      name: 'Stability',
      axis: 'Steady',
      meaning: 'Being steady: how calm you stay under pressure.',
      whenClose:
        "What will you do on a day when you're both stressed? Choose your easiest dinner now.",
      whenFar:
        "What is the first sign that you're stressed, and which words help? Tell each other.",
    },
  },
};

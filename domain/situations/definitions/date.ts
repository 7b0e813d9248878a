import dayjs from 'dayjs';

import { GENDERS } from '../../account/profile';
import type { SituationDefinition, SituationInputs } from '../definition';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'];

function buildInstructions({ day }: SituationInputs): string[] {
  const date = dayjs(day);
  const season = SEASONS[Math.floor(((date.month() + 1) % 12) / 3)];
  return [
    'Plan one date for the user and their partner.',
    `It is on ${date.format('dddd, MMMM D, YYYY')}, which is ${season} in Japan. Suit that weekday and season, unless "details" names an area with another climate.`,
    'Leave out every place in "recentPlaces", and anything much like them.',
    'Follow any budget, area or occasion in "details". A budget is the most that the two may spend in total; without one, keep the cost modest.',
    'Include one activity that is new to them and a little lively: such shared activities raise relationship quality (Aron et al. 2000).',
    'Use "partnerAge" and "partnerGender" for pace and comfort only, never for stereotypes.',
    'Each entry is one stop, in order. Its "label" is a rough time of day, such as "Late morning".',
  ];
}

export const dateSituation = {
  fields: [
    { name: 'partnerGender', type: 'choice', options: GENDERS },
    { name: 'partnerAge', type: 'age' },
    { name: 'day', type: 'day' },
    { name: 'recentPlaces', type: 'text', isRequired: false, isMultiline: false },
    { name: 'details', type: 'text', isRequired: false, isMultiline: true },
  ],
  layout: 'timeline',
  entryCount: { min: 2, max: 6 },
  buildInstructions,
} as const satisfies SituationDefinition;

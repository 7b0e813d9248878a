import { getCompatibility, getCompatibilityBand } from '@/domain/personality/compatibility';
import { scoreTraits } from '@/domain/personality/result';

const NEUTRAL_TRAITS = {
  openness: 50,
  conscientiousness: 50,
  extraversion: 50,
  agreeableness: 50,
  stability: 50,
};

test.each([
  [0, 'extraversion', 75],
  [1, 'agreeableness', 25],
  [2, 'conscientiousness', 75],
  [3, 'stability', 25],
  [4, 'openness', 75],
  [5, 'extraversion', 25],
  [6, 'agreeableness', 75],
  [7, 'conscientiousness', 25],
  [8, 'stability', 75],
  [9, 'openness', 25],
])('a 5 for statement %d alone moves %s to %d', (index, trait, expected) => {
  expect(scoreTraits(Array(10).fill(3).with(index, 5))).toEqual({
    ...NEUTRAL_TRAITS,
    [trait]: expected,
  });
});

test('scores span 0 to 100 in steps of 12.5', () => {
  expect(scoreTraits([5, 5, 4, 2, 1, 1, 1, 3, 5, 4])).toEqual({
    extraversion: 100,
    agreeableness: 0,
    conscientiousness: 62.5,
    stability: 87.5,
    openness: 12.5,
  });
});

test.each([
  [100, 'high'],
  [75, 'high'],
  [74.9, 'balanced'],
  [74.5, 'balanced'],
  [50, 'balanced'],
  [49.9, 'different'],
  [0, 'different'],
])('a score of %d is %s', (score, expected) => {
  expect(getCompatibilityBand(score)).toBe(expected);
});

test('compatibility is 100 minus the mean absolute difference', () => {
  const traits = {
    openness: 100,
    conscientiousness: 25,
    extraversion: 50,
    agreeableness: 75,
    stability: 12.5,
  };
  expect(getCompatibility(NEUTRAL_TRAITS, traits)).toEqual({
    score: 72.5,
    band: 'balanced',
    closestTrait: 'extraversion',
    furthestTrait: 'openness',
  });
});

test('identical traits have no furthest trait', () => {
  expect(getCompatibility(NEUTRAL_TRAITS, NEUTRAL_TRAITS).furthestTrait).toBeNull();
});

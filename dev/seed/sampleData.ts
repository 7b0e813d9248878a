import { paths } from '@/domain/paths';
import type { Household } from '@/domain/rules/household';
import { indexByKey, type RuleAnswer } from '@/domain/rules/item';
import type { Language, LocalizedText } from '@/domain/shared/language';
import { DAY_MS } from '@/domain/shared/time';

import { TEST_LOGINS } from '../logins';
import { createAccount, takePersonalityTest } from './accounts';
import { adminDatabase } from './adminDatabase';
import { callAs } from './callAs';
import { createCouple, type LinkedCouple } from './couples';
import { startQuestionnaire } from './questionnaires';
import { playRound, startRound, submitQuestions } from './quiz';
import {
  agreeOnVersion,
  answerAllQuestions,
  createCustomAnswer,
  createTemplateAnswer,
  SAMPLE_HOUSEHOLD,
  submitProposal,
} from './rules';
import { createSavedSuggestion } from './situations';

const HOUSEHOLD_WITH_CHILDREN: Household = { coupleKind: 'married', includesChildren: true };

const PENDING_MESSAGE: LocalizedText = {
  en: 'A few changes now that I am back at work.',
  ja: '仕事に復帰したので、少し見直してみたよ。',
};

function replaceAnswers(answers: RuleAnswer[], replacements: RuleAnswer[]): RuleAnswer[] {
  return [...indexByKey([...answers, ...replacements]).values()];
}

/** Two versions, a rejection, a counter-proposal and a pending proposal. */
async function seedRules(
  couple: LinkedCouple,
  firstItems: RuleAnswer[],
  language: Language,
): Promise<void> {
  const { inviter, invitee } = couple;
  await agreeOnVersion(couple, { items: firstItems });

  const rejected = await submitProposal(couple, {
    baseVersionNo: 1,
    items: replaceAnswers(firstItems, [
      createTemplateAnswer('large-purchases', { optionId: 'from-30000-yen' }),
    ]),
  });
  await callAs(invitee, 'rejectProposal', {
    ...rejected,
    reason: 'I would rather keep talking about smaller things too.',
  });

  const revision = { baseVersionNo: 1, household: HOUSEHOLD_WITH_CHILDREN };
  const countered = await submitProposal(couple, {
    ...revision,
    items: replaceAnswers(firstItems, [
      createTemplateAnswer('night-care', { optionId: 'one-member', memberId: invitee.id }),
    ]),
  });
  const secondItems = replaceAnswers(firstItems, [
    createTemplateAnswer('night-care', { optionId: 'alternate' }),
  ]);
  await agreeOnVersion(
    { ...couple, inviter: invitee, invitee: inviter },
    {
      ...revision,
      items: secondItems,
      counterToId: countered.proposalId,
      message: 'Could we take turns?',
    },
  );

  await submitProposal(couple, {
    ...revision,
    baseVersionNo: 2,
    message: PENDING_MESSAGE[language],
    items: replaceAnswers(secondItems, [
      createTemplateAnswer('large-purchases', { optionId: 'from-100000-yen' }),
      createTemplateAnswer('meals', { optionId: 'one-member', memberId: invitee.id }),
      createCustomAnswer(
        'Sunday breakfast',
        'We eat breakfast together on Sundays, without phones.',
        {
          translation: {
            language: 'ja',
            title: '日曜の朝食',
            body: '日曜日はスマホを置いて、一緒に朝食をとる。',
          },
        },
      ),
    ]).filter(({ key }) => key !== 'pets'),
  });
}

/** One revealed questionnaire, and one that waits for the invitee. */
async function seedQuestionnaires(couple: LinkedCouple, answers: RuleAnswer[]): Promise<void> {
  const moneyAnswers = answers.filter(({ topic }) => topic === 'money');
  const money = await startQuestionnaire(couple, 'money');
  await callAs(couple.inviter, 'submitQuestionnaire', { ...money, items: moneyAnswers });
  await callAs(couple.invitee, 'submitQuestionnaire', {
    ...money,
    items: replaceAnswers(moneyAnswers, [
      createTemplateAnswer('accounts', { optionId: 'joint-and-separate' }),
      createTemplateAnswer('financial-disclosure', { optionId: 'monthly' }),
    ]),
  });

  const future = await startQuestionnaire(couple, 'future');
  const futureAnswers = answers.filter(({ topic }) => topic === 'future');
  await callAs(couple.inviter, 'submitQuestionnaire', { ...future, items: futureAnswers });
}

/** Gives `couple` something in every shared feature. The invitee has the next turn in each. */
export async function seedHistory(couple: LinkedCouple, language: Language = 'en'): Promise<void> {
  const answers = answerAllQuestions(SAMPLE_HOUSEHOLD, [couple.inviter.id, couple.invitee.id]);
  await seedRules(couple, answers, language);
  await seedQuestionnaires(couple, answers);
  await playRound(couple);
  await submitQuestions(couple.inviter, await startRound(couple));
  // No function moves the clock, so the review is made due by a direct write.
  await adminDatabase
    .doc(paths.couple(couple.coupleId))
    .update({ lastReviewedAt: Date.now() - 370 * DAY_MS });
  await takePersonalityTest(couple.inviter, [4, 2, 5, 4, 5, 2, 4, 1, 3, 2]);
  await takePersonalityTest(couple.invitee, [2, 1, 3, 2, 4, 4, 4, 4, 5, 2]);
}

export async function seedSampleData({
  usesStandInModel,
}: {
  usesStandInModel: boolean;
}): Promise<void> {
  const { hana, ken, yui, alex, sora } = TEST_LOGINS;
  const [livedInCouple] = await Promise.all([
    createCouple(hana, ken),
    createCouple(yui, alex),
    createAccount(sora),
  ]);
  await Promise.all([
    seedHistory(livedInCouple),
    // A real model is not called without the developer asking.
    usesStandInModel && createSavedSuggestion(livedInCouple.invitee),
  ]);
}

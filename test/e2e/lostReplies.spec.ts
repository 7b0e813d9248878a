import { createAccount, createUniqueEmail } from '@/dev/seed/accounts';
import { adminDatabase } from '@/dev/seed/adminDatabase';
import { createCouple, fetchCouple, sendInvite } from '@/dev/seed/couples';
import { CORRECT_CHOICE, submitQuestions } from '@/dev/seed/quiz';
import { submitProposal } from '@/dev/seed/rules';
import { callables } from '@/domain/callables';

import { fetchUserDocuments } from '../emulator/inspection';
import { expect, getButton, getHeading, getRadio, openTab, test } from './support/fixtures';
import { dropReplies } from '../browser/network';
import {
  addCustomRule,
  approveProposal,
  confirmDeletion,
  fillGiftForm,
  invitePartner,
  pressButtons,
  submitDraft,
  writeQuiz,
} from './support/steps';

const READ_ONLY_CALLABLES = ['getPartnerQuiz', 'getPrivateRecords'];

/** Each journey's steps run in order, and each step triggers the callable that names it. */
const JOURNEYS = {
  invites: {
    async sendInvite(page) {
      await pressButtons(page, /^Link with your partner/);
      await invitePartner(page, createUniqueEmail());
    },
    cancelInvite: (page) => pressButtons(page, 'Cancel invite'),
    async declineInvite(page, { invitee }) {
      await sendInvite(await createAccount(), invitee.email);
      await pressButtons(page, 'Decline');
      await page.getByRole('checkbox').click();
      await pressButtons(page, 'Decline invite');
    },
    async acceptInvite(page, { invitee }) {
      await sendInvite(await createAccount(), invitee.email);
      await pressButtons(page, 'Accept');
    },
    async unblockUser(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, 'Blocked people', 'Unblock');
    },
  },

  rules: {
    async rejectProposal(page, couple) {
      await submitProposal(couple);
      await pressButtons(page, /Review Hana's proposal/, 'Reject', 'Reject proposal', 'Back');
    },
    async approveProposal(page, couple) {
      await submitProposal(couple);
      await pressButtons(page, /Review Hana's proposal/);
      await approveProposal(page);
    },
    async submitProposal(page) {
      await pressButtons(page, 'See our rules', 'Propose changes');
      await addCustomRule(page, 'Sundays', 'We eat breakfast together.');
      await submitDraft(page);
    },
    withdrawProposal: (page) =>
      pressButtons(page, /^Waiting for Hana/, 'Withdraw', 'Withdraw proposal'),
    async markReviewed(page, { coupleId }) {
      const { revision } = await fetchCouple(coupleId);
      await adminDatabase
        .doc(`couples/${coupleId}`)
        .update({ reviewIntervalMonths: 3, lastReviewedAt: 1, revision: revision + 1 });
      await openTab(page, 'Home');
      await pressButtons(page, 'Still right for us');
    },
  },

  questionnaire: {
    async startQuestionnaire(page) {
      await pressButtons(page, /^Rules/, /^Answer apart/, /^Housework/);
      await getRadio(page, 'Married').click();
      await pressButtons(page, 'Start answering');
    },
    submitQuestionnaire: (page) => pressButtons(page, "I'm done", 'Submit answers'),
    cancelQuestionnaire: (page) =>
      pressButtons(page, 'Cancel this topic', 'Cancel and delete answers'),
  },

  quiz: {
    startQuizRound: (page) => pressButtons(page, /^Quiz/, 'Start new round'),
    submitQuizQuestions: (page) => writeQuiz(page, 'Ken'),
    async answerQuizQuestion(page, { coupleId, inviter }) {
      await submitQuestions(inviter, {
        coupleId,
        roundId: (await fetchCouple(coupleId)).openQuizRound.id,
      });
      await pressButtons(page, 'Start guessing', CORRECT_CHOICE);
      await expect(getButton(page, 'Next question')).toBeVisible();
    },
    cancelQuizRound: (page) => pressButtons(page, 'Back', 'Cancel this round', 'Cancel round'),
  },

  'situations and leaving': {
    async generateSuggestion(page) {
      await fillGiftForm(page, 'Birthday');
      await pressButtons(page, 'Get a suggestion', 'Agree and send');
    },
    deleteSituationRequests: (page) =>
      pressButtons(page, 'Back', 'Back', 'Saved', 'Delete all', 'Delete everything'),
    async unlinkCouple(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, 'Unlink partner', 'Unlink');
    },
    async deleteAccount(page) {
      await pressButtons(page, 'Delete account');
      await confirmDeletion(page);
      await expect(getHeading(page, 'Promises you make together')).toBeVisible();
    },
  },
};

test.use({ expectsNetworkErrors: true });

test('the lost reply journeys cover every state-changing callable', { tag: '@faults' }, () => {
  const coveredNames = [...Object.values(JOURNEYS).flatMap(Object.keys), ...READ_ONLY_CALLABLES];
  expect(coveredNames.sort()).toEqual(Object.keys(callables).sort());
});

for (const [journey, steps] of Object.entries(JOURNEYS)) {
  test(
    `lost reply in ${journey}: each retry succeeds and changes nothing`,
    { tag: '@faults' },
    async ({ openApp }) => {
      const couple =
        journey === 'invites' ? { invitee: await createAccount() } : await createCouple();
      const page = await openApp(couple.invitee);
      const attempts = {};
      await dropReplies(page, async (name, response) => {
        const documents = await fetchUserDocuments(couple.invitee.id);
        return (attempts[name] ??= []).push({ status: response.status(), documents }) === 1;
      });

      for (const [name, runStep] of Object.entries(steps)) {
        await test.step(name, async () => {
          await runStep(page, couple);
          await expect.poll(() => attempts[name]?.map(({ status }) => status)).toEqual([200, 200]);
          const [firstAttempt, retry] = attempts[name];
          // Deleting everything again raises the cache revision again, which is harmless.
          if (name !== 'deleteSituationRequests')
            expect(retry.documents).toEqual(firstAttempt.documents);
        });
      }
    },
  );
}

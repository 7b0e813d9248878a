import { randomUUID } from 'node:crypto';

import { createAccount, createUniqueEmail } from '@/dev/seed/accounts';
import { adminDatabase } from '@/dev/seed/adminDatabase';
import { callAs } from '@/dev/seed/callAs';
import { createCouple, sendInvite, unlinkCouple } from '@/dev/seed/couples';

import { fetchData, waitForDocument } from '../emulator/inspection';
import { getOutcome, getSortedOutcomes } from './support/outcomes';

let inviter, invitee;
beforeEach(async () => {
  [inviter, invitee] = await Promise.all([createAccount(), createAccount()]);
});

const fetchStatus = async (inviteId) => (await fetchData(`invites/${inviteId}`)).status;

async function sendExpiredInvite() {
  const inviteId = await sendInvite(inviter, invitee.email);
  await adminDatabase.doc(`invites/${inviteId}`).update({ expiresAt: 1 });
  await adminDatabase.doc(`users/${inviter.id}`).update({ 'outgoingInvite.expiresAt': 1 });
  return inviteId;
}

describe('sendInvite', () => {
  test('stores a normalized address and a 7-day expiry', async () => {
    const invite = await fetchData(
      `invites/${await sendInvite(inviter, ` ${invitee.email.toUpperCase()} `)}`,
    );
    expect(invite).toMatchObject({
      toEmail: invitee.email,
      status: 'pending',
      expiresAt: invite.createdAt + 7 * 86_400_000,
    });
  });

  test('refuses a self-invite', async () => {
    expect(await getOutcome(sendInvite(inviter, inviter.email.toUpperCase()))).toBe('selfInvite');
  });

  test('refuses an unverified caller', async () => {
    expect(
      await getOutcome(sendInvite(await createAccount({ isVerified: false }), invitee.email)),
    ).toBe('emailUnverified');
  });

  test('refuses a linked caller', async () => {
    expect(await getOutcome(sendInvite((await createCouple()).inviter, invitee.email))).toBe(
      'alreadyLinked',
    );
  });

  test('refuses a second pending invite', async () => {
    await sendInvite(inviter, invitee.email);
    expect(await getOutcome(sendInvite(inviter, createUniqueEmail()))).toBe('invitePending');
  });

  test('allows a new invite once the last has expired', async () => {
    await sendExpiredInvite();
    expect(await getOutcome(sendInvite(inviter, invitee.email))).toBe('ok');
  });

  test('refuses the eleventh invite of a day', async () => {
    for (let count = 0; count < 10; count += 1) {
      await callAs(inviter, 'cancelInvite', { inviteId: await sendInvite(inviter, invitee.email) });
    }
    expect(await getOutcome(sendInvite(inviter, invitee.email))).toBe('inviteLimit');
  });

  test('refuses a used id with another address', async () => {
    const inviteId = await sendInvite(inviter, invitee.email);
    expect(
      await getOutcome(callAs(inviter, 'sendInvite', { inviteId, toEmail: createUniqueEmail() })),
    ).toBe('idConflict');
  });

  test('shows the inviter nothing different for unknown, free, linked and declining addressees', async () => {
    async function observeInvite(toEmail, respond = async (_inviteId) => undefined) {
      const sender = await createAccount();
      const inviteId = randomUUID();
      const reply = await callAs(sender, 'sendInvite', { inviteId, toEmail });
      await respond(inviteId);
      const observations = [
        reply,
        await fetchData(`users/${sender.id}`),
        await fetchData(`usage/${sender.id}`),
        await callAs(sender, 'getPrivateRecords', {}),
        await getOutcome(sendInvite(sender, toEmail)),
        await getOutcome(callAs(sender, 'acceptInvite', { inviteId })),
        await callAs(sender, 'cancelInvite', { inviteId }),
      ];
      const ownValues = [sender.id, sender.email, toEmail, inviteId, /\d{13}/g];
      return ownValues.reduce(
        (json, value) => json.replaceAll(value, '*'),
        JSON.stringify(observations),
      );
    }

    const expected = await observeInvite(createUniqueEmail());
    expect(await observeInvite(inviter.email)).toBe(expected);
    expect(await observeInvite((await createCouple()).invitee.email)).toBe(expected);
    expect(
      await observeInvite(invitee.email, (inviteId) =>
        callAs(invitee, 'declineInvite', { inviteId, blocksSender: true }),
      ),
    ).toBe(expected);
  });

  test('never shows an invite to a linked addressee', async () => {
    expect(await fetchStatus(await sendInvite(inviter, (await createCouple()).invitee.email))).toBe(
      'declined',
    );
  });
});

test('onUserCreate stamps an invite that was sent before sign-up', async () => {
  const email = createUniqueEmail();
  const inviteId = await sendInvite(inviter, email);
  const { id } = await createAccount({ email });
  expect(await waitForDocument(`invites/${inviteId}`, ({ toUserId }) => toUserId)).toMatchObject({
    toUserId: id,
  });
});

describe('acceptInvite', () => {
  const acceptInvite = (account, inviteId) => callAs(account, 'acceptInvite', { inviteId });

  test('links both users', async () => {
    const { couple } = await acceptInvite(invitee, await sendInvite(inviter, invitee.email));
    for (const { id } of [inviter, invitee]) {
      expect(await fetchData(`users/${id}`)).toMatchObject({
        coupleId: couple.id,
        outgoingInvite: null,
      });
    }
  });

  test('refuses an unverified holder of the address', async () => {
    const unverified = await createAccount({ isVerified: false });
    expect(
      await getOutcome(acceptInvite(unverified, await sendInvite(inviter, unverified.email))),
    ).toBe('emailUnverified');
  });

  test("refuses someone else's invite", async () => {
    expect(
      await getOutcome(acceptInvite(invitee, await sendInvite(inviter, createUniqueEmail()))),
    ).toBe('inviteUnavailable');
  });

  test('refuses a cancelled invite', async () => {
    const inviteId = await sendInvite(inviter, invitee.email);
    await callAs(inviter, 'cancelInvite', { inviteId });
    expect(await getOutcome(acceptInvite(invitee, inviteId))).toBe('inviteUnavailable');
  });

  test('refuses an expired invite and marks it expired', async () => {
    const inviteId = await sendExpiredInvite();
    expect(await getOutcome(acceptInvite(invitee, inviteId))).toBe('inviteExpired');
    expect(await fetchStatus(inviteId)).toBe('expired');
  });

  test('does not relink with an invite that was used before', async () => {
    const inviteId = await sendInvite(inviter, invitee.email);
    const { couple } = await acceptInvite(invitee, inviteId);
    await unlinkCouple({ coupleId: couple.id, inviter, invitee });
    expect(await getOutcome(acceptInvite(invitee, inviteId))).toBe('inviteUnavailable');
  });

  test("cancels the accepter's own outgoing invite", async () => {
    const ownInviteId = await sendInvite(invitee, createUniqueEmail());
    await acceptInvite(invitee, await sendInvite(inviter, invitee.email));
    expect(await fetchStatus(ownInviteId)).toBe('cancelled');
  });

  test('crossed invites accepted at once create the couple once', async () => {
    const [firstId, secondId] = await Promise.all([
      sendInvite(inviter, invitee.email),
      sendInvite(invitee, inviter.email),
    ]);
    const replies = await Promise.all([
      acceptInvite(invitee, firstId),
      acceptInvite(inviter, secondId),
    ]);
    expect(replies.map(({ couple }) => couple.revision)).toEqual([1, 1]);
  });

  test('of two invites accepted at once, one is refused', async () => {
    const inviteIds = [
      await sendInvite(inviter, invitee.email),
      await sendInvite(await createAccount(), invitee.email),
    ];
    expect(
      await getSortedOutcomes(inviteIds.map((inviteId) => acceptInvite(invitee, inviteId))),
    ).toEqual(['alreadyLinked', 'ok']);
  });
});

describe('after declining with a block', () => {
  beforeEach(async () => {
    const inviteId = await sendInvite(inviter, invitee.email);
    await callAs(invitee, 'declineInvite', { inviteId, blocksSender: true });
    await callAs(inviter, 'cancelInvite', { inviteId });
  });

  test("the sender's next invite is declined silently", async () => {
    expect(await fetchStatus(await sendInvite(inviter, invitee.email))).toBe('declined');
  });

  test('unblocking lets invites through again', async () => {
    await callAs(invitee, 'unblockUser', { blockedId: inviter.id });
    expect(await fetchStatus(await sendInvite(inviter, invitee.email))).toBe('pending');
  });
});

test("declineInvite refuses someone else's invite", async () => {
  const inviteId = await sendInvite(inviter, createUniqueEmail());
  expect(await getOutcome(callAs(invitee, 'declineInvite', { inviteId, blocksSender: true }))).toBe(
    'inviteUnavailable',
  );
});

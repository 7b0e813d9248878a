import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { AnswerCardFrame } from '@/components/rules/answers/AnswerCardFrame';
import { callFunction } from '@/lib/firestore/callFunction';

import {
  COUPLE_ID,
  createCouple,
  createProposal,
  launchApp,
  pressControl,
  screen,
  typeText,
  VERSION,
} from './support/app';

jest.mock('@/components/rules/answers/AnswerCardFrame', () => ({
  AnswerCardFrame: jest.fn(
    jest.requireActual('@/components/rules/answers/AnswerCardFrame').AnswerCardFrame,
  ),
}));

const launchWithVersion = (url) =>
  launchApp(url, createCouple({ activeVersionNo: 1 }), { ruleProposals: [VERSION] });

test('the editor submits a changed answer through the review sheet', async () => {
  const proposal = createProposal({ id: 'next', status: 'pending', revision: 2 });
  callFunction.mockResolvedValue({ proposal });
  await launchWithVersion('/rules');
  await pressControl('Propose changes');
  await pressControl(/Bank accounts/);
  await pressControl('Separate accounts only', 'radio');
  await pressControl('Submit to partner');
  await pressControl('Send proposal');

  expect(callFunction.mock.calls).toMatchObject([
    ['submitProposal', { baseVersionNo: 1, items: [{ optionId: 'separate' }] }],
  ]);
});

test('a keystroke renders only its own card', async () => {
  await launchWithVersion('/rules/edit');
  await pressControl('Add custom rule');
  await typeText('Rule', 'W');
  AnswerCardFrame.mockClear();

  await typeText('Rule', 'We');

  expect(AnswerCardFrame.mock.calls.map(([{ title }]) => title)).toEqual(['New rule']);
});

test("approving the partner's proposal asks first, and then shows the new version", async () => {
  callFunction.mockResolvedValue({
    couple: createCouple({ revision: 2, activeVersionNo: 1 }),
    proposal: { ...VERSION, revision: 2 },
  });
  const couple = createCouple({ pendingProposal: { id: 'proposal', proposerId: 'ken' } });
  await launchApp('/', couple, { ruleProposals: [createProposal({ status: 'pending' })] });
  await pressControl(/Review Ken's proposal/);
  await pressControl('Approve');
  expect(callFunction).not.toHaveBeenCalled();

  await pressControl('Approve these rules');
  expect(callFunction).toHaveBeenCalledWith('approveProposal', {
    coupleId: COUPLE_ID,
    proposalId: 'proposal',
  });
  expect(await screen.findByText('You agreed on version 1')).toBeOnTheScreen();
});

test('the PDF is printed as A4 and handed to the share sheet', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await launchWithVersion('/rules');
  await pressControl('Export PDF');
  await pressControl('Create PDF');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      html: expect.stringContaining('Marital Agreement'),
    }),
  );
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/agreement-v1\.pdf$/),
    expect.anything(),
  );
});

import { parseModelReply } from '@/domain/situations/modelReply';

function createReply(entryCount, body = 'Text') {
  return JSON.stringify({ title: 'Title', summary: '', entries: Array(entryCount).fill({ body }) });
}

test('markup is removed from a reply', () => {
  expect(
    parseModelReply(createReply(2, '## A **warm** <b>scarf</b>'), 'gift').entries[0].body,
  ).toBe('A warm scarf');
});

test.each([3, 5])('a reconciliation with %d steps is rejected', (entryCount) => {
  expect(() => parseModelReply(createReply(entryCount), 'reconcile')).toThrow();
});

test('a safety flag outranks advice in the same reply', () => {
  const content = JSON.stringify({ ...JSON.parse(createReply(4)), safetyConcern: true });
  expect(parseModelReply(content, 'reconcile')).toBe('safetyConcern');
});

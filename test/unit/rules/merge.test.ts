import fc from 'fast-check';

import { createDraft } from '@/domain/rules/draft';
import { mergeDraft } from '@/domain/rules/merge';

import {
  bodiesByKeyArbitrary as bodies,
  createVersionOfBodies,
  getBodiesByKey,
} from '../support/ruleFixtures';

function mergeBodies(base, edited, active, resolutions?) {
  const draft = createDraft(createVersionOfBodies(edited), createVersionOfBodies(base));
  const result = mergeDraft(draft, createVersionOfBodies(active, { versionNo: 2 }), resolutions);
  return {
    merged: getBodiesByKey(result.draft.items),
    conflictKeys: result.conflicts.map(({ key }) => key).sort(),
  };
}

test('an unedited draft becomes the active version', () => {
  fc.assert(
    fc.property(bodies, bodies, (base, active) => {
      expect(mergeBodies(base, base, active)).toEqual({ merged: active, conflictKeys: [] });
    }),
  );
});

test('without resolutions, no edit of the draft is lost', () => {
  fc.assert(
    fc.property(bodies, bodies, bodies, (base, edited, active) => {
      const { merged } = mergeBodies(base, edited, active);
      for (const key of Object.keys({ ...base, ...edited, ...active })) {
        expect(merged[key]).toBe(edited[key] === base[key] ? active[key] : edited[key]);
      }
    }),
  );
});

test('the conflicts are exactly the rules that both sides changed differently', () => {
  fc.assert(
    fc.property(bodies, bodies, bodies, (base, edited, active) => {
      const expectedKeys = Object.keys({ ...edited, ...active }).filter(
        (key) => new Set([base[key], edited[key], active[key]]).size === 3,
      );
      expect(mergeBodies(base, edited, active).conflictKeys).toEqual(expectedKeys.sort());
    }),
  );
});

test('a conflict resolved for the active version takes its side, also a removal', () => {
  const resolutions = new Map([
    ['a', 'active'],
    ['b', 'active'],
  ]);
  const { merged } = mergeBodies(
    { a: 'one', b: 'one' },
    { a: 'two', b: 'two' },
    { a: 'three' },
    resolutions,
  );
  expect(merged).toEqual({ a: 'three' });
});

test('a merged draft is based on the active version', () => {
  const base = createVersionOfBodies({ a: 'one' });
  const { draft } = mergeDraft(
    createDraft(base, base),
    createVersionOfBodies({ a: 'two' }, { versionNo: 2 }),
  );
  expect(draft).toMatchObject({ baseVersionNo: 2, base: { items: [{ body: 'two' }] } });
});

test('a first draft conflicts with a first version for another kind of couple', () => {
  const household = { coupleKind: 'engaged', includesChildren: false };
  const draft = createDraft(createVersionOfBodies({}, { household }), null);
  expect(mergeDraft(draft, createVersionOfBodies({ a: 'one' })).conflicts).toMatchObject([
    { type: 'household' },
  ]);
});

import { sortItems } from './buildItems';
import { createDraft, finalizeItems, type RuleDraft } from './draft';
import { isSameHousehold, type Household } from './household';
import { indexByKey, isSameAnswer, type RuleItem } from './item';
import type { RuleVersion } from './proposal';

export type MergeSide = 'draft' | 'active';

/** Cannot collide with an item key, which has no `$`. */
const HOUSEHOLD_KEY = '$household';

export type MergeConflict =
  | { type: 'household'; key: string; draft: Household; active: Household }
  | { type: 'item'; key: string; draft?: RuleItem; active?: RuleItem };

export interface MergeResult {
  /** An unresolved conflict keeps the draft's side. */
  draft: RuleDraft;
  /** All conflicts, including the resolved ones. */
  conflicts: MergeConflict[];
}

/** The side that changed since `base`, or null if both changed in different ways. */
function findChangedSide<Value>(
  base: Value,
  sides: Record<MergeSide, Value>,
  isSame: (first: Value, second: Value) => boolean,
): MergeSide | null {
  if (isSame(sides.draft, base) || isSame(sides.draft, sides.active)) return 'active';
  return isSame(sides.active, base) ? 'draft' : null;
}

/** Three-way merge of a draft onto a newer version. `resolutions` is keyed by conflict key. */
export function mergeDraft(
  draft: RuleDraft,
  activeVersion: RuleVersion,
  resolutions: ReadonlyMap<string, MergeSide> = new Map(),
): MergeResult {
  const conflicts: MergeConflict[] = [];
  function recordConflict(conflict: MergeConflict): MergeSide {
    conflicts.push(conflict);
    return resolutions.get(conflict.key) ?? 'draft';
  }

  const households = { draft: draft.household, active: activeVersion.household };
  const householdSide =
    findChangedSide(draft.base?.household, households, isSameHousehold) ??
    recordConflict({ type: 'household', key: HOUSEHOLD_KEY, ...households });

  const baseItems = indexByKey(draft.base?.items ?? []);
  const draftItems = indexByKey(finalizeItems(draft.items));
  const activeItems = indexByKey(activeVersion.items);
  const items = [...new Set([...activeItems.keys(), ...draftItems.keys()])].flatMap((key) => {
    const sides = { draft: draftItems.get(key), active: activeItems.get(key) };
    const side =
      findChangedSide(baseItems.get(key), sides, isSameAnswer) ??
      recordConflict({ type: 'item', key, ...sides });
    return sides[side] ?? [];
  });

  const itemsByKey = indexByKey(items);
  const skippedIds = new Set([...draft.skippedQuestionIds, ...activeVersion.skippedQuestionIds]);
  const content = {
    household: households[householdSide],
    items: sortItems(items),
    skippedQuestionIds: [...skippedIds].filter((id) => !itemsByKey.has(id)),
  };
  const { message, counterToId } = draft;
  return { draft: { ...createDraft(content, activeVersion), message, counterToId }, conflicts };
}

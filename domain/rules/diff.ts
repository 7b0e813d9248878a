import { sortItems } from './buildItems';
import { indexByKey, isSameAnswer, type RuleItem } from './item';

export type ItemChange =
  | { type: 'added' | 'removed'; item: RuleItem }
  | { type: 'changed'; item: RuleItem; previousItem: RuleItem };

export interface ItemDiff {
  /** In document order. */
  changes: ItemChange[];
  unchangedItems: RuleItem[];
}

export function diffItems(before: readonly RuleItem[], after: readonly RuleItem[]): ItemDiff {
  const beforeByKey = indexByKey(before);
  const afterByKey = indexByKey(after);
  const removedItems = before.filter(({ key }) => !afterByKey.has(key));
  const changes: ItemChange[] = [];
  const unchangedItems: RuleItem[] = [];

  for (const item of sortItems([...after, ...removedItems])) {
    const previousItem = beforeByKey.get(item.key);
    if (!previousItem) changes.push({ type: 'added', item });
    else if (!afterByKey.has(item.key)) changes.push({ type: 'removed', item });
    else if (isSameAnswer(previousItem, item)) unchangedItems.push(item);
    else changes.push({ type: 'changed', item, previousItem });
  }
  return { changes, unchangedItems };
}

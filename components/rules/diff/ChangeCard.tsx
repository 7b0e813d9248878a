import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { ItemChange } from '@/domain/rules/diff';
import type { RuleItem } from '@/domain/rules/item';

import { Badge } from '../../shared/Badge';
import { Card } from '../../shared/Card';
import { Text } from '../../shared/Text';
import { RuleBody } from '../RuleBody';
import { useRuleLabels, type RuleTexts } from '../useRuleLabels';
import { Mark, MarkedText, type DiffSide } from './MarkedText';

const CHANGE_COLORS: Record<ItemChange['type'], ColorName> = {
  added: 'success',
  changed: 'warning',
  removed: 'danger',
};

function ChangedSide({
  side,
  items,
}: {
  side: DiffSide;
  items: Record<DiffSide, RuleItem>;
}): ReactNode {
  const { t } = useTranslation();
  const { getRuleTexts } = useRuleLabels();
  const before = getRuleTexts(items.before);
  const after = getRuleTexts(items.after);
  const renderPart = (part: keyof RuleTexts): ReactNode => (
    <MarkedText side={side} before={before[part]} after={after[part]} />
  );
  return (
    <View className="gap-2">
      <Text variant="label" color="muted">
        {t(`rules.diff.${side}`)}
      </Text>
      {before.title !== after.title && <Text>{renderPart('title')}</Text>}
      <RuleBody item={items[side]} renderText={(_text, part) => renderPart(part)} />
    </View>
  );
}

export const ChangeCard = memo(function ChangeCard({ change }: { change: ItemChange }): ReactNode {
  const { t } = useTranslation();
  const { title } = useRuleLabels().getRuleTexts(change.item);
  const color = CHANGE_COLORS[change.type];
  return (
    <Card tone={color} groupLabel={title}>
      <Badge label={t(`rules.diff.${change.type}`)} color={color} />
      <Text
        variant="strong"
        headingLevel={3}
        className={change.type === 'removed' ? 'line-through' : ''}
      >
        {title}
      </Text>
      {change.type === 'added' && (
        <RuleBody item={change.item} renderText={(text) => <Text color="success">{text}</Text>} />
      )}
      {change.type === 'removed' && (
        <RuleBody item={change.item} renderText={(text) => <Mark side="before" text={text} />} />
      )}
      {change.type === 'changed' && (
        <>
          <ChangedSide side="before" items={{ before: change.previousItem, after: change.item }} />
          <ChangedSide side="after" items={{ before: change.previousItem, after: change.item }} />
        </>
      )}
    </Card>
  );
});

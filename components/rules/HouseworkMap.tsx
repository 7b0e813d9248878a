import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/constants/colors';
import { createHouseworkMap, isHouseworkTask } from '@/domain/rules/houseworkMap';
import type { RuleItem } from '@/domain/rules/item';

import { useRuleLabels } from './useRuleLabels';
import { useCoupleContext } from '../couple/CoupleContext';
import { Card } from '../shared/Card';
import { Caption, Text } from '../shared/Text';
import { useGridCellClass } from '../shared/useGridCellClass';

interface TaskAreaProps {
  label: string;
  color: ColorName;
  tasks?: RuleItem[];
  className?: string;
}

function TaskArea({ label, color, tasks = [], className = '' }: TaskAreaProps): ReactNode {
  const { t } = useTranslation();
  const { getRuleTexts } = useRuleLabels();
  return (
    <View
      role="group"
      aria-label={label}
      className={`gap-2 rounded-field p-3 ${className}`}
      style={{ backgroundColor: getTint(color, 0.1) }}
    >
      <Caption color={color}>{label}</Caption>
      <View className="flex-row flex-wrap gap-1">
        {tasks.length === 0 && <Caption>{t('rules.housework.none')}</Caption>}
        {tasks.map((task) => (
          <View key={task.key} className="max-w-full rounded-icon bg-canvas/50 px-3 py-1">
            <Text variant="caption">{getRuleTexts(task).title}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Who holds which task. It shows no totals, because it is not a score. */
export function HouseworkMap({ items }: { items: readonly RuleItem[] }): ReactNode {
  const { t } = useTranslation();
  const { userId, partnerId, userName, partnerName } = useCoupleContext();
  const cellClass = useGridCellClass();
  if (!items.some(isHouseworkTask)) return null;
  const { tasksByMember, sharedTasks, otherTasks } = createHouseworkMap(items);
  return (
    <Card groupLabel={t('rules.housework.title')}>
      <Text variant="strong" headingLevel={3}>
        {t('rules.housework.title')}
      </Text>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <TaskArea
            className={cellClass}
            label={userName}
            color="thread"
            tasks={tasksByMember[userId]}
          />
          <TaskArea
            className={cellClass}
            label={partnerName}
            color="situations"
            tasks={tasksByMember[partnerId]}
          />
        </View>
        <TaskArea label={t('rules.housework.shared')} color="rules" tasks={sharedTasks} />
        {otherTasks.length > 0 && (
          <TaskArea label={t('rules.housework.other')} color="neutral" tasks={otherTasks} />
        )}
      </View>
      <Caption>{t('rules.housework.help')}</Caption>
    </Card>
  );
}

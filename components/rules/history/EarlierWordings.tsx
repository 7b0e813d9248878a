import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleItem } from '@/domain/rules/item';
import { useVersion } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Badge } from '../../shared/Badge';
import { Disclosure } from '../../shared/Disclosure';
import { LoadBoundary } from '../../shared/LoadBoundary';
import { Caption } from '../../shared/Text';
import { RuleBody } from '../RuleBody';

/** The rule as it read in `versionNo`. Each step further back loads one more version. */
export function EarlierWordings({
  itemKey,
  versionNo,
}: {
  itemKey: string;
  versionNo: number;
}): ReactNode {
  const { t } = useTranslation();
  const version = useVersion(useCoupleContext().couple.id, versionNo);

  function renderWording(item?: RuleItem): ReactNode {
    if (!item) return <Caption>{t('rules.history.absent', { number: versionNo })}</Caption>;
    const first = item.sinceVersionNo ?? versionNo;
    return (
      <>
        <Badge
          color="neutral"
          label={
            first === versionNo
              ? t('rules.version', { number: first })
              : t('rules.history.range', { first, last: versionNo })
          }
        />
        {item.title ? <Caption>{item.title}</Caption> : null}
        <RuleBody item={item} />
        {first > 1 && (
          <Disclosure label={t('rules.history.beforeThat')}>
            <EarlierWordings itemKey={itemKey} versionNo={first - 1} />
          </Disclosure>
        )}
      </>
    );
  }

  return (
    <LoadBoundary state={version}>
      {(value) => renderWording(value?.items.find(({ key }) => key === itemKey))}
    </LoadBoundary>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COUPLE_KINDS, type Household } from '@/domain/rules/household';

import { Card } from '../shared/Card';
import { Checkbox } from '../shared/Checkbox';
import { ChoiceGroup } from '../shared/ChoiceGroup';
import { Caption } from '../shared/Text';

interface HouseholdFieldsProps {
  /** Null until a kind of couple is chosen. */
  household: Household | null;
  onChange: (household: Household) => void;
}

export function HouseholdFields({ household, onChange }: HouseholdFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isCheckedBeforeKind, setIsCheckedBeforeKind] = useState(false);
  const includesChildren = household?.includesChildren ?? isCheckedBeforeKind;

  function changeChildren(isChecked: boolean): void {
    if (household) onChange({ ...household, includesChildren: isChecked });
    else setIsCheckedBeforeKind(isChecked);
  }

  return (
    <Card>
      <ChoiceGroup
        label={t('rules.coupleKindQuestion')}
        options={COUPLE_KINDS.map((value) => ({ value, label: t(`rules.coupleKinds.${value}`) }))}
        value={household?.coupleKind ?? null}
        onChange={(coupleKind) => onChange({ coupleKind, includesChildren })}
      />
      <Checkbox
        label={t('rules.childrenQuestion')}
        isChecked={includesChildren}
        onChange={changeChildren}
      />
      <Caption>{t('rules.householdHelp')}</Caption>
    </Card>
  );
}

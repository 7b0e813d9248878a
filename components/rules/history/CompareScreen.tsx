import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeInput } from '@/domain/shared/text';
import { useVersion } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { LoadBoundary } from '../../shared/LoadBoundary';
import { Screen } from '../../shared/screen/Screen';
import { TextField } from '../../shared/TextField';
import { useGridCellClass } from '../../shared/useGridCellClass';
import { VersionDiff } from '../diff/VersionDiff';

interface VersionFieldProps {
  label: string;
  /** Null while the text names no version. */
  versionNo: number | null;
  onChange: (versionNo: number | null) => void;
}

function VersionField({ label, versionNo, onChange }: VersionFieldProps): ReactNode {
  const { t } = useTranslation();
  const max = useCoupleContext().couple.activeVersionNo;

  function changeText(text: string): void {
    const number = Number(normalizeInput(text));
    onChange(Number.isInteger(number) && number >= 1 && number <= max ? number : null);
  }

  return (
    <View className={useGridCellClass()}>
      <TextField
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        defaultValue={String(versionNo)}
        error={versionNo === null ? t('rules.history.versionRange', { max }) : undefined}
        onChangeText={changeText}
      />
    </View>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: coupleId, activeVersionNo } = useCoupleContext().couple;
  const [beforeNo, setBeforeNo] = useState<number | null>(Math.max(1, activeVersionNo - 1));
  const [afterNo, setAfterNo] = useState<number | null>(activeVersionNo);
  const afterVersion = useVersion(coupleId, afterNo ?? 0);
  return (
    <Screen
      title={t('rules.history.compare')}
      subtitle={t('rules.history.compareHelp', { max: activeVersionNo })}
    >
      <View className="flex-row flex-wrap gap-3">
        <VersionField
          label={t('rules.history.fromVersion')}
          versionNo={beforeNo}
          onChange={setBeforeNo}
        />
        <VersionField
          label={t('rules.history.toVersion')}
          versionNo={afterNo}
          onChange={setAfterNo}
        />
      </View>
      <LoadBoundary state={afterVersion}>
        {(after) =>
          after && beforeNo !== null && <VersionDiff beforeVersionNo={beforeNo} after={after} />
        }
      </LoadBoundary>
    </Screen>
  );
}

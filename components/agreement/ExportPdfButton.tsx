import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleVersion } from '@/domain/rules/proposal';

import { Button } from '../shared/Button';

export function ExportPdfButton({
  version: { coupleId, versionNo },
}: {
  version: RuleVersion;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      className="grow"
      label={t('agreement.export')}
      onPress={() => router.push({ pathname: '/rules/export', params: { coupleId, versionNo } })}
    />
  );
}

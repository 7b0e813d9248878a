import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  agreementOptionsSchema,
  LANGUAGE_MODES,
  LEGAL_NAME_MAX_LENGTH,
  type AgreementOptions,
} from '@/domain/agreement/options';
import { TITLES } from '@/domain/agreement/wording';
import type { RuleVersion } from '@/domain/rules/proposal';
import { agreementOptions, exportAgreement } from '@/lib/stores/agreementStore';
import { useDeviceValue } from '@/lib/stores/core/deviceStore';
import { useLanguage } from '@/lib/stores/languageStore';
import { useVersion } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { LegalNotes } from '../rules/LegalNotes';
import { VersionCard } from '../rules/VersionCard';
import { ActionButton } from '../shared/action/ActionButton';
import { Checkbox } from '../shared/Checkbox';
import { FormChoiceGroup } from '../shared/form/FormChoiceGroup';
import { FormControl } from '../shared/form/FormControl';
import { FormTextField } from '../shared/form/FormTextField';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { FallbackScreen, Screen } from '../shared/screen/Screen';
import { Caption } from '../shared/Text';

function ExportForm({
  version,
  defaultValues,
}: {
  version: RuleVersion;
  defaultValues: AgreementOptions;
}): ReactNode {
  const { t } = useTranslation();
  const { couple, names } = useCoupleContext();
  const form = useValidatedForm({
    schema: agreementOptionsSchema,
    defaultValues,
    worksOffline: true,
    onSubmit: (options) => exportAgreement(version, couple, options),
  });
  return (
    <>
      <FormChoiceGroup
        form={form}
        name="languageMode"
        label={t('agreement.language')}
        options={LANGUAGE_MODES.map((value) => ({
          value,
          label: t(`agreement.languageModes.${value}`),
        }))}
      />
      <FormControl<AgreementOptions, boolean> form={form} name="includesSchedules">
        {(value, setValue) => (
          <Checkbox label={t('agreement.schedules')} isChecked={value} onChange={setValue} />
        )}
      </FormControl>
      <Caption>{t('agreement.legalNameHint')}</Caption>
      {couple.memberIds.map((memberId, index) => (
        <FormTextField
          key={memberId}
          form={form}
          name={`legalNames[${index}]`}
          label={t('agreement.legalName', { name: names[memberId] })}
          autoComplete="off"
          maxCharacters={LEGAL_NAME_MAX_LENGTH}
        />
      ))}
      <ActionButton action={form} icon="print-outline" label={t('agreement.create')} />
    </>
  );
}

export function ExportScreen({ versionNo }: { versionNo: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const coupleId = useCoupleContext().couple.id;
  const state = useVersion(coupleId, versionNo);
  const lastOptions = useDeviceValue(agreementOptions, coupleId);
  if (state.status !== 'ready' || !state.value)
    return <FallbackScreen title={t('agreement.export')} state={state} />;

  const version = state.value;
  const { coupleKind } = version.household;
  return (
    <Screen title={t('agreement.export')} subtitle={TITLES[coupleKind][language]}>
      <VersionCard version={version} />
      {lastOptions !== undefined && (
        <ExportForm
          version={version}
          defaultValues={
            lastOptions ?? {
              languageMode: language,
              legalNames: ['', ''],
              includesSchedules: false,
            }
          }
        />
      )}
      <LegalNotes coupleKind={coupleKind} itemKeys={version.items.map(({ key }) => key)} />
      <Caption>{t('agreement.disclaimer')}</Caption>
    </Screen>
  );
}

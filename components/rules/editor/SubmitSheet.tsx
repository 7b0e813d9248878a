import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { finalizeRuleSet, type RuleDraft } from '@/domain/rules/draft';
import type { DraftHandle } from '@/lib/stores/core/draftHandle';
import { createReady } from '@/lib/stores/core/loadable';
import { submitRuleDraft } from '@/lib/stores/ruleDraftStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { ActionButton } from '../../shared/action/ActionButton';
import { useValidatedForm } from '../../shared/form/useValidatedForm';
import { Sheet, showToast } from '../../shared/overlays/overlayHost';
import { Text } from '../../shared/Text';
import { CommentField, commentFormSchema } from '../CommentField';
import { ProposalDiff } from '../diff/ProposalDiff';

interface SubmitSheetProps {
  draft: DraftHandle<RuleDraft>;
  onClose: () => void;
}

export function SubmitSheet({ draft, onClose }: SubmitSheetProps): ReactNode {
  const { t } = useTranslation();
  const { couple, partnerName: name } = useCoupleContext();
  const [{ base, message, counterToId }] = useState(draft.getDraft);
  const [content] = useState(() => finalizeRuleSet(draft.getDraft()));
  const form = useValidatedForm({
    schema: commentFormSchema,
    defaultValues: { comment: message },
    onChange: ({ comment }) => draft.update((current) => ({ ...current, message: comment })),
    onSubmit: async () => {
      await submitRuleDraft(couple.id, draft.getDraft());
      onClose();
      router.dismissTo('/rules');
      showToast(t('rules.editor.sent', { name }));
    },
  });
  return (
    <Sheet
      title={t('rules.editor.summaryTitle')}
      onClose={onClose}
      footer={<ActionButton action={form} label={t('rules.editor.send')} />}
    >
      <Text color="muted">{t('rules.editor.summaryHelp', { name })}</Text>
      <ProposalDiff
        proposed={content}
        agreed={createReady(base)}
        counterToId={counterToId}
        showsLegalNotes
      />
      <CommentField form={form} label={t('rules.editor.message')} />
    </Sheet>
  );
}

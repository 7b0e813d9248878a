import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDrafts, signOut } from '@/lib/stores/accountStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const confirmSignOut = useAction(signOut, { worksOffline: true });
  const requestSignOut = useAction(
    async () => {
      if (await hasDrafts()) setIsWarningOpen(true);
      else await signOut();
    },
    { worksOffline: true },
  );
  return (
    <>
      <ActionButton action={requestSignOut} variant="secondary" label={t('account.signOut')} />
      {isWarningOpen && (
        <ConfirmDialog
          title={t('account.unsentDraft')}
          message={t('account.unsentDraftHelp')}
          confirmLabel={t('account.discardAndSignOut')}
          isDestructive
          action={confirmSignOut}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}

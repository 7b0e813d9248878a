import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartnerId, type Couple } from '@/domain/couple/couple';
import type { MemberNames } from '@/domain/rules/itemText';
import { useUser } from '@/lib/stores/userStore';

/** A couple from the signed-in member's side. */
export interface CoupleView {
  couple: Couple;
  userId: string;
  partnerId: string;
  userName: string;
  partnerName: string;
  names: MemberNames;
}

export const CoupleContext = createContext<CoupleView | null>(null);

export function useCoupleContext(): CoupleView {
  const view = useContext(CoupleContext);
  if (!view) throw new Error('useCoupleContext requires a CoupleContext provider');
  return view;
}

export function useCoupleView(couple: Couple | null): CoupleView | null {
  const { t } = useTranslation();
  const userId = useUser().id;
  return useMemo(() => {
    if (!couple) return null;
    const getName = (memberId: string): string =>
      couple.members[memberId]?.displayName ?? t('couple.formerMember');
    const partnerId = getPartnerId(couple, userId);
    const [ownName, partnerName] = [getName(userId), getName(partnerId)];
    // With equal names, nobody could tell whom a rule names.
    const userName = ownName === partnerName ? t('couple.ownName', { name: ownName }) : ownName;
    return {
      couple,
      userId,
      partnerId,
      userName,
      partnerName,
      names: { [userId]: userName, [partnerId]: partnerName },
    };
  }, [couple, userId, t]);
}

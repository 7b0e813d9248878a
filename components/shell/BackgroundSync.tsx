import type { ReactNode } from 'react';

import { getCoupleIds } from '@/domain/account/user';
import type { Couple } from '@/domain/couple/couple';
import { useCollectionSync } from '@/lib/stores/core/useCollection';
import { useCouple, useCoupleListener } from '@/lib/stores/coupleStore';
import { useIncomingInvitesListener } from '@/lib/stores/invitesStore';
import { useSeenOutcomesBaseline } from '@/lib/stores/outcomesStore';
import { usePersonalityListener } from '@/lib/stores/personalityStore';
import { questionnaires } from '@/lib/stores/questionnaireStore';
import { quizRounds } from '@/lib/stores/quizStore';
import { useReminderSync } from '@/lib/stores/reviewDateStore';
import { ruleProposals, useVersion } from '@/lib/stores/rulesStore';
import { savedSuggestions } from '@/lib/stores/savedSuggestionsStore';
import { useObsoleteDraftCleanup } from '@/lib/stores/useObsoleteDraftCleanup';
import { useUser } from '@/lib/stores/userStore';
import { useVerificationPolling } from '@/lib/stores/useVerificationPolling';

/** Caches the active version even if newer proposals fill the budget. */
function ActiveVersionSync({ couple }: { couple: Couple }): null {
  useVersion(couple.id, couple.activeVersionNo);
  return null;
}

function HistorySync({ couple }: { couple: Couple }): ReactNode {
  const areProposalsCurrent = useCollectionSync(ruleProposals, couple);
  useCollectionSync(quizRounds, couple);
  useCollectionSync(questionnaires, couple);
  useObsoleteDraftCleanup(couple);
  useSeenOutcomesBaseline(couple);
  return areProposalsCurrent && <ActiveVersionSync couple={couple} />;
}

function CoupleSync({ coupleId }: { coupleId: string }): ReactNode {
  useCoupleListener(coupleId);
  const couple = useCouple(coupleId);
  return couple && <HistorySync couple={couple} />;
}

/** Keeps the device's data current while a user with a profile is signed in. Renders nothing. */
export function BackgroundSync(): ReactNode {
  const user = useUser();
  useVerificationPolling();
  useIncomingInvitesListener();
  usePersonalityListener();
  useReminderSync();
  useCollectionSync(savedSuggestions, user);
  return getCoupleIds(user).map((coupleId) => <CoupleSync key={coupleId} coupleId={coupleId} />);
}

import type { ColorName } from '@/constants/colors';
import type { RuleProposal } from '@/domain/rules/proposal';

import type { IconName } from '../shared/Icon';

export const STATUS_APPEARANCES: Record<
  RuleProposal['status'],
  { icon: IconName; tone: ColorName }
> = {
  pending: { icon: 'hourglass-outline', tone: 'rules' },
  approved: { icon: 'checkmark-done-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  superseded: { icon: 'layers-outline', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { getLocalDay } from '@/domain/situations/calendarDay';
import { createInputsSchema } from '@/domain/situations/inputs';
import { requestSuggestion, type SuggestionQuery } from '@/lib/stores/situationsStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import type { ButtonProps } from '../shared/Button';
import { useNow } from '../shared/useNow';

interface RepeatRequestButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  query?: SuggestionQuery;
  /** For a call that may have reached the server, so that it is not counted twice. */
  keepsRequestId?: boolean;
  onRequested: (requestId: string) => void;
}

/** Renders nothing if the inputs were not stored or are no longer valid, as for a past day. */
export function RepeatRequestButton({
  query,
  keepsRequestId,
  onRequested,
  ...buttonProps
}: RepeatRequestButtonProps): ReactNode {
  const today = getLocalDay(useNow());
  const repeat = useAction(async () => {
    if (!query) return;
    const requestId = keepsRequestId ? query.requestId : randomUUID();
    await requestSuggestion({ ...query, requestId });
    onRequested(requestId);
  });
  if (!query || !createInputsSchema(query.kind, today).safeParse(query.inputs).success) return null;
  return <ActionButton action={repeat} icon="refresh" {...buttonProps} />;
}

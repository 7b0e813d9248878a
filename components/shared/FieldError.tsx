import type { ReactNode } from 'react';

import { Caption } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ id, message }: { id?: string; message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Caption id={id} role="alert" color="danger">
      {message}
    </Caption>
  );
}

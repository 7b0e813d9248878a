import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { VALIDATION_CODES } from '@/domain/shared/validation';

const issueSchema = z.object({
  message: z.enum(VALIDATION_CODES).catch('required'),
  params: z.record(z.number()).optional(),
});

/** Returns a function that translates a schema's issue. */
export function useIssueMessage(): (issue: unknown) => string | undefined {
  const { t } = useTranslation();
  return (issue) => {
    if (!issue) return undefined;
    const { message, params } = issueSchema.parse(issue);
    return t(`validation.${message}`, { replace: params });
  };
}

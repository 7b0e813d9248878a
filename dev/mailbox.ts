import { z } from 'zod/v3';

import { getOrigin, PROJECT_ID } from './endpoints';

const mailSchema = z.object({
  email: z.string(),
  newEmail: z.string().optional(),
  requestType: z.string(),
  oobLink: z.string(),
});
export type Mail = z.infer<typeof mailSchema>;

/** The unopened mail of the Auth emulator, newest first. */
export async function fetchMail(host?: string): Promise<Mail[]> {
  const response = await fetch(
    `${getOrigin('auth', host)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return z
    .object({ oobCodes: z.array(mailSchema) })
    .parse(await response.json())
    .oobCodes.reverse();
}

export function getRecipient(mail: Mail): string {
  return mail.newEmail ?? mail.email;
}

/** Follows the link in `mail`. A password-reset link sets `newPassword`. */
export async function openMailLink(mail: Mail, newPassword: string, host?: string): Promise<void> {
  const { pathname, search } = new URL(mail.oobLink);
  const password = encodeURIComponent(newPassword);
  const response = await fetch(
    `${getOrigin('auth', host)}${pathname}${search}&newPassword=${password}`,
  );
  if (!response.ok) throw new Error(`Mail link returned HTTP status ${response.status}`);
}

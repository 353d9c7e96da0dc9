import { createContext, use } from 'react';

type EmailDraft = [email: string, setEmail: (email: string) => void];

/** Shares the typed address between the signed-out screens without putting it in a URL. */
export const EmailDraftContext = createContext<EmailDraft | null>(null);

export function useEmailDraft(): EmailDraft {
  const emailDraft = use(EmailDraftContext);
  if (!emailDraft) throw new Error('useEmailDraft must be called inside <AuthStack>.');
  return emailDraft;
}

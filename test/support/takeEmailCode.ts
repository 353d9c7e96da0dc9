import { vi } from 'vitest';
import type { Mailbox } from '../../dev/mailbox/startMailbox';

/** Waits for a message to `email`, removes it from `mailbox` and returns its code. */
export async function takeEmailCode({ messages }: Mailbox, email: string): Promise<string> {
  const message = await vi.waitUntil(
    () => messages.find(({ recipients }) => recipients.includes(email)),
    { timeout: 30_000 },
  );
  messages.splice(messages.indexOf(message), 1);
  return message.text.match(/\d{8}/)[0];
}

export function getIncorrectCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

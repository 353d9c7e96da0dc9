export interface MailMessage {
  /** One validated address. */
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. */
  send(message: MailMessage): Promise<void>;
}

import type { MailSender } from '../src/adapters/mail-sender.ts';

export function createConsoleMailSender(): MailSender {
  return {
    async sendMail({ to, subject, text }) {
      console.log(`To: ${to}\nSubject: ${subject}\n\n${text}\n`);
    },
  };
}

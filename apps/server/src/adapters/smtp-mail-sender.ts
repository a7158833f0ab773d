import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.ts';

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}

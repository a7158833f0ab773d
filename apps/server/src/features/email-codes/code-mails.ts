import { EMAIL_CODE_LIFETIME_MINUTES, type Language } from '@campus/domain';
import type { Mail } from '../../adapters/mail-sender.ts';
import type { CodePurpose } from '../../database/tables/account-tables.ts';

type MailTexts = Record<CodePurpose, { subject: string; instruction: string }> & { footer: string };

// No text that a user typed appears in a mail, because anyone can sign up with another person's address.
const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    verification: {
      subject: 'Verify your e-mail',
      instruction: 'Enter this code in the app to verify your e-mail:',
    },
    reset: {
      subject: 'Reset your password',
      instruction: 'Enter this code in the app to choose a new password:',
    },
    footer: `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it. If you didn’t ask for it, ignore this message.`,
  },
  id: {
    verification: {
      subject: 'Verifikasi emailmu',
      instruction: 'Masukkan kode ini di aplikasi untuk memverifikasi emailmu:',
    },
    reset: {
      subject: 'Atur ulang kata sandimu',
      instruction: 'Masukkan kode ini di aplikasi untuk membuat kata sandi baru:',
    },
    footer: `Kode berlaku sekali, selama ${EMAIL_CODE_LIFETIME_MINUTES} menit. Jangan dibagikan. Jika kamu tidak memintanya, abaikan pesan ini.`,
  },
};

export function createCodeMail(purpose: CodePurpose, language: Language, code: string): Omit<Mail, 'to'> {
  const {
    [purpose]: { subject, instruction },
    footer,
  } = MAIL_TEXTS[language];
  return { subject, text: `${instruction}\n\n${code}\n\n${footer}` };
}

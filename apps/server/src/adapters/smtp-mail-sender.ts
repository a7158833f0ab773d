import { SECOND_MS } from '@campus/domain';
import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.ts';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Requires TLS with a valid certificate, except for a relay on loopback that takes no password.
 * `timeoutMs` applies to the DNS lookup, the connection and each reply.
 */
export function createSmtpMailSender(
  smtpUrl: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MailSender {
  const { hostname, password } = new URL(smtpUrl);
  const isLocalRelay = LOOPBACK_HOSTNAMES.includes(hostname) && !password;
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLocalRelay,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLocalRelay,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}

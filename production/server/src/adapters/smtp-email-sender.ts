import { SECOND } from '@coldchain/domain';
import { PermanentError, UnknownOutcomeError, type EmailSender } from '@coldchain/server';
import { createTransport, type NodemailerError } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const DEFAULT_TIMEOUT_MS = 20 * SECOND;
const EMAIL_ADDRESS_PATTERN = /[^\s<@]+@[^\s>@]+/g;

export interface SmtpOptions {
  host: string;
  port?: number;
  /** Refuses to go on if a port other than `IMPLICIT_TLS_PORT` does not offer STARTTLS. */
  requiresTls: boolean;
  user: string;
  password: string;
  from: string;
  /** How long the server may be silent. */
  timeoutMs?: number;
}

/** Has no `cause`, because a mail server's reply quotes the recipient and the error is logged. */
function toPortError(error: NodemailerError, isTransmitted: boolean): Error {
  const { code, command, responseCode, permanent } = error;
  const message = `SMTP ${command} failed with ${code}: ${error.message.replace(EMAIL_ADDRESS_PATTERN, '[address]')}`;

  if (responseCode === undefined && isTransmitted) return new UnknownOutcomeError(message);
  // The operator can correct a refused login or sender while the server retries.
  const isAboutThisEmail = command === 'RCPT TO' || code === 'EMESSAGE';
  return permanent && isAboutThisEmail ? new PermanentError(message) : new Error(message);
}

/** Never retries, because SMTP is not idempotent. */
export function createSmtpEmailSender(options: SmtpOptions): EmailSender {
  const { host, port = IMPLICIT_TLS_PORT, from, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  return {
    async send({ to, subject, text, attachments }) {
      const transport = createTransport({
        host,
        port,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: options.requiresTls,
        auth: { user: options.user, pass: options.password },
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });

      // nodemailer's timeout does not say whether the whole message had been written by then.
      let isTransmitted = false;
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
        done();
      });

      try {
        await transport.sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          attachments: attachments.map(({ fileName, ...file }) => ({
            ...file,
            filename: fileName,
          })),
        });
      } catch (error) {
        throw toPortError(error as NodemailerError, isTransmitted);
      }
    },
  };
}

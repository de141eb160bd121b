import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const SMTP_CREDENTIALS = { user: 'invoices@freight.example', password: 'k7Qw2mZp9xLr' };

function createReply(responseCode, text) {
  return Object.assign(new Error(text), { responseCode });
}

/**
 * Starts a mail server without TLS on loopback. `faults` maps a step (`sender`, `recipient` or `data`)
 * to the code of its reply, or to `silence`.
 */
export async function startFakeSmtpServer(faults = {}) {
  const emails = [];
  const logins = [];

  function answerStep(step, text, done) {
    if (faults[step] !== 'silence') done(faults[step] && createReply(faults[step], text));
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth({ username, password }, _session, done) {
      logins.push(username);
      const isValid = username === SMTP_CREDENTIALS.user && password === SMTP_CREDENTIALS.password;
      done(isValid ? null : createReply(535, 'Authentication credentials invalid'), {
        user: username,
      });
    },
    onMailFrom: ({ address }, _session, done) =>
      answerStep('sender', `<${address}> is refused`, done),
    onRcptTo: ({ address }, _session, done) =>
      answerStep('recipient', `<${address}> is unavailable`, done),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      emails.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
      answerStep('data', 'Message refused', done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return { port: server.server.address().port, emails, logins };
}

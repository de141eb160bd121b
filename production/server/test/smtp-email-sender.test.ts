import { expect, test } from 'vitest';

import { createSmtpEmailSender } from '../src/adapters/smtp-email-sender';
import { createPorts } from '../src/create-ports';
import { listSecrets, parseEnvironment } from '../src/environment/environment';
import { SMTP_CREDENTIALS, startFakeSmtpServer } from './fakes/smtp';
import { REQUIRED_VARIABLES } from './support/variables';

const ATTACHMENT = {
  fileName: 'invoice.xml',
  contentType: 'application/xml',
  content: Buffer.from('<发票>\n</发票>\r\n'),
};
const EMAIL = {
  to: 'finance@example.com',
  subject: '运费发票',
  text: '请查收附件。',
  attachments: [ATTACHMENT],
};
const SMTP_VARIABLES = {
  ...REQUIRED_VARIABLES,
  SMTP_HOST: '127.0.0.1',
  SMTP_USER: SMTP_CREDENTIALS.user,
  SMTP_PASSWORD: SMTP_CREDENTIALS.password,
  SMTP_FROM: SMTP_CREDENTIALS.user,
};

function sendEmail({ port }, { email, ...options } = {}) {
  const sender = createSmtpEmailSender({
    host: '127.0.0.1',
    port,
    requiresTls: false,
    from: SMTP_CREDENTIALS.user,
    ...SMTP_CREDENTIALS,
    ...options,
  });
  return sender.send({ ...EMAIL, ...email });
}

test('the sender from the settings delivers an attachment byte for byte', async () => {
  const { port, emails } = await startFakeSmtpServer();
  const { emailSender } = createPorts(
    parseEnvironment({ ...SMTP_VARIABLES, SMTP_PORT: String(port) }),
  );

  await emailSender.send(EMAIL);

  expect(emails).toMatchObject([
    { recipients: [EMAIL.to], subject: EMAIL.subject, attachments: [{ filename: 'invoice.xml' }] },
  ]);
  expect(Buffer.from(emails[0].attachments[0].content)).toEqual(ATTACHMENT.content);
});

test('without SMTP_HOST there is no sender', () => {
  expect(createPorts(parseEnvironment(REQUIRED_VARIABLES)).emailSender).toBeUndefined();
});

test.for(['SMTP_HOST', 'SMTP_USER', 'SMTP_PASSWORD', 'SMTP_FROM'])(
  'the other SMTP settings require %s',
  (name) => {
    expect(() => parseEnvironment({ ...SMTP_VARIABLES, [name]: '' })).toThrow(name);
  },
);

test('the password is redacted from the log', () => {
  expect(listSecrets(parseEnvironment(SMTP_VARIABLES))).toContain(SMTP_CREDENTIALS.password);
});

test('a line break in the subject adds no header', async () => {
  const server = await startFakeSmtpServer();

  await sendEmail(server, { email: { subject: '发票\r\nBcc: other@example.com' } });

  expect(server.emails).toMatchObject([
    { recipients: [EMAIL.to], subject: '发票 Bcc: other@example.com' },
  ]);
});

test('markup and SMTP commands in the body stay text', async () => {
  const server = await startFakeSmtpServer();
  const text = '<a href="x">Title</a>\n.\nQUIT';

  await sendEmail(server, { email: { text } });

  expect(server.emails[0].text.trim()).toBe(text);
  expect(server.emails[0].html).toBeUndefined();
});

test('a wrong password can be retried', async () => {
  const error = await sendEmail(await startFakeSmtpServer(), { password: 'wrong' }).catch(
    (reason) => reason,
  );

  expect(String(error)).toMatch(/^Error: .*535/);
});

test('no credentials are sent if TLS is required and not offered', async () => {
  const server = await startFakeSmtpServer();

  await expect(sendEmail(server, { requiresTls: true })).rejects.toThrow('ETLS');

  expect(server.logins).toEqual([]);
});

test.for([
  ['sender', 553, 'Error'],
  ['recipient', 450, 'Error'],
  ['recipient', 550, 'PermanentError'],
  ['data', 451, 'Error'],
  ['data', 554, 'PermanentError'],
])('at the step %s, the reply %d rejects with %s', async ([step, code, name]) => {
  await expect(sendEmail(await startFakeSmtpServer({ [step]: code }))).rejects.toMatchObject({
    name,
  });
});

test.for([
  ['recipient', 'Error'],
  ['data', 'UnknownOutcomeError'],
])('a timeout at the step %s rejects with %s', async ([step, name]) => {
  const server = await startFakeSmtpServer({ [step]: 'silence' });

  await expect(sendEmail(server, { timeoutMs: 1000 })).rejects.toMatchObject({
    name,
    message: expect.stringContaining('ETIMEDOUT'),
  });
});

test('an error does not quote the recipient', async () => {
  await expect(sendEmail(await startFakeSmtpServer({ recipient: 550 }))).rejects.toThrow(
    '<[address]> is unavailable',
  );
});

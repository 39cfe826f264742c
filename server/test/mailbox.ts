import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, source, code: /Enter (\d+)/.exec(source)?.[1] });
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Bedside <bedside@example.com>',
    },
    mailsTo: (email) => mails.filter(({ to }) => to.includes(email)),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

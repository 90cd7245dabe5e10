import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that adds what it gets to `mails`, and refuses addresses that begin with "bounce". */
export function mailSink(mails) {
  return new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error('No such box') : null),
    async onData(stream, { envelope }, done) {
      const [, subject] = /^Subject: (.*)$/m.exec(await text(stream));
      mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, subject });
      done();
    },
  });
}

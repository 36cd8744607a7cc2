import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string | false;
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}`);
}

/** An SMTP server that delivers nothing. Like a real one, it turns `.invalid` addresses down. */
export async function startMailSink(
  port: number,
  onMail: (mail: Mail) => void,
): Promise<() => Promise<void>> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('No such domain') : undefined),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '', html = false }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text, html });
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop; a port in use is reported just below.
  sink.on('error', () => {});

  await once(sink.listen(port, '127.0.0.1'), 'listening').catch((cause: unknown) => {
    throw new Error(`The message board is off: port ${port} is in use.`, { cause });
  });
  return () => new Promise((resolve) => sink.close(() => resolve()));
}

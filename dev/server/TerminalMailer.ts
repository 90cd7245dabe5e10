import type { Mail, Mailer } from '@corkloom/server';

/** Prints mail in place of sending it. */
export class TerminalMailer implements Mailer {
  private readonly awaited = new Map<string, (mail: Mail) => void>();

  send(mail: Mail): Promise<void> {
    const deliver = this.awaited.get(mail.to);
    this.awaited.delete(mail.to);
    if (deliver) deliver(mail);
    else console.log(`\nMail to ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`);
    return Promise.resolve();
  }

  /** Takes the next mail to this address, which is then not printed. */
  next(to: string): Promise<Mail> {
    return new Promise(resolve => this.awaited.set(to, resolve));
  }
}

import { isConfigured, type Config, type ConfigWith } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

async function sendOverSmtp(config: ConfigWith<'mail'>, mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(config.SMTP_URL).sendMail({
    ...mail,
    from: config.MAIL_FROM,
    // As a string, an address with a comma in it would be read as a list.
    to: { name: '', address: mail.to },
  });
}

async function printToConsole({ to, subject }: Mail): Promise<void> {
  console.log(`${subject} (for ${JSON.stringify(to)})`);
}

/** How mail goes out, if it can. The console is only for a caller who is sitting at it. */
export function chooseMailer(config: Config, isFromThisMachine: boolean): SendMail | undefined {
  if (isConfigured(config, 'mail')) return (mail) => sendOverSmtp(config, mail);
  return isFromThisMachine ? printToConsole : undefined;
}

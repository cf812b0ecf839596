import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTransport } from 'nodemailer';

import type { Settings } from '../config/settings';
import { CODE_MINUTES } from './codes';

export type CodeMailer = (email: string, code: string) => Promise<void>;

const SMTP_TIMEOUT_MS = 10_000;

const codeMail = (to: string, code: string): { to: string; subject: string; text: string } => ({
  to,
  subject: `${code} is your Medha sign-in code`,
  text: [
    `মেধায় সাইন ইন করার কোড: ${code}`,
    'কোডটি একবারই কাজ করবে। কাউকে দেবেন না। আপনি না চেয়ে থাকলে এই মেইল উপেক্ষা করুন।',
    '',
    `Your Medha sign-in code: ${code}`,
    `It works once, within ${CODE_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this mail.`,
  ].join('\n'),
});

/** Sends through `SMTP_URL`, or with none writes the mail to `DATA_DIR/mail` and prints the code. */
export function createCodeMailer({ SMTP_URL, MAIL_FROM, DATA_DIR }: Settings): CodeMailer {
  const from = { from: MAIL_FROM };
  if (SMTP_URL) {
    const smtp = createTransport(
      {
        url: SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      from,
    );
    return async (email, code) => void (await smtp.sendMail(codeMail(email, code)));
  }
  const composer = createTransport({ streamTransport: true, buffer: true }, from);
  const folder = path.join(DATA_DIR, 'mail');
  return async (email, code) => {
    const { message } = await composer.sendMail(codeMail(email, code));
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, `${Date.now()}-${randomUUID()}.eml`), message, {
      mode: 0o600,
    });
    console.log(`Sign-in code for ${email}: ${code}`);
  };
}

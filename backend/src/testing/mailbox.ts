import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The code in the newest mail to this address, from a server that has no `SMTP_URL`. */
export function mailedCode(dataDir: string, email: string): string {
  const folder = path.join(dataDir, 'mail');
  const mail = readdirSync(folder)
    .sort()
    .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    .findLast((text) => text.includes(`To: ${email}`));
  return /^Subject: (\d{6})/m.exec(mail!)![1]!;
}

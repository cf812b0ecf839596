import { GENERATOR_LIMITS } from '@medha/core/generator/wire';
import * as z from 'zod';

const list = <T>(item: z.ZodType<T, string>): z.ZodType<T[]> =>
  z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const GOOGLE_KEYS = 'https://www.googleapis.com/oauth2/v3/certs';
const PORT_RANGE = 'must be a whole number from 0 to 65535';

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_RANGE)
      .int(PORT_RANGE)
      .min(0, PORT_RANGE)
      .max(65535, PORT_RANGE)
      .default(3000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/medha'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
    MAIL_FROM: z.string().default('Medha <no-reply@localhost>'),
    EDITOR_EMAILS: list(z.email('must be email addresses, separated by commas').toLowerCase()),
    GOOGLE_CLIENT_IDS: list(z.string()),
    GOOGLE_KEYS_URL: address(/^https?$/, GOOGLE_KEYS).default(GOOGLE_KEYS),
    AI_BASE_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1'),
    AI_MODEL: z.string().optional(),
    AI_TIMEOUT_SECONDS: z.coerce
      .number()
      .int()
      .min(1)
      .max(GENERATOR_LIMITS.longestWaitSeconds)
      .default(180),
    AUTO_TOURNAMENTS: z.stringbool('must be on or off').default(true),
    TRUSTED_PROXIES: list(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges'),
    ),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  })
  .refine((settings) => !settings.AI_BASE_URL === !settings.AI_MODEL, {
    path: ['AI_BASE_URL and AI_MODEL'],
    error: 'must be set together',
  });

export const SETTING_NAMES = Object.keys(schema.shape);

export type Settings = z.infer<typeof schema>;

/** An empty value counts as unset. Throws with the name of each bad setting, never its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}

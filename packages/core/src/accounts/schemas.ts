import * as z from 'zod/mini';

import { TRACKS } from '../bank/exams';
import { cleanText, toAsciiDigits } from '../text/normalise';
import { DISTRICTS } from './districts';
import { LANGUAGES } from './user';

const EMAIL_LIMIT = 254;
const NAME_LIMIT = 40;
/** Room for stray spaces; anything longer is refused before it is looked at. */
const RAW_LIMIT = 1000;

/** Phone keyboards add spaces, invisible joiners and Bangla digits. */
const unspaced = (text: string): string => toAsciiDigits(text).replace(/[\s\u200b-\u200f]/g, '');

// Messages are English sentences; the app translates them by exact match.
const BAD_EMAIL = 'Enter a valid email address';
const BAD_CODE = 'Enter the six digits of the code';

export const codeRequestSchema = z.object({
  email: z.string(BAD_EMAIL).check(
    z.overwrite((text) => unspaced(text).toLowerCase()),
    z.maxLength(EMAIL_LIMIT, { error: BAD_EMAIL, abort: true }),
    z.regex(z.regexes.email, BAD_EMAIL),
  ),
});

export const codeEntrySchema = z.extend(codeRequestSchema, {
  code: z.string(BAD_CODE).check(z.overwrite(unspaced), z.regex(/^\d{6}$/, BAD_CODE)),
});

/** One line, without the marks that would turn the rest of a leaderboard row backwards. */
const oneLine = (text: string): string =>
  cleanText(text.replace(/[\u202a-\u202e\u2066-\u2069]/g, '')).replace(/\s+/g, ' ');

export const displayNameSchema = z.string('Fill this in').check(
  z.maxLength(RAW_LIMIT, { error: 'This is too long', abort: true }),
  z.overwrite(oneLine),
  z.maxLength(NAME_LIMIT, 'This is too long'),
  z.refine((name) => /[\p{L}\p{N}]/u.test(name), 'Fill this in'),
  z.refine(
    (name) => !/@\S+\.\S/.test(name),
    'Others see this name, so leave your email address out',
  ),
);

export const profileSchema = z.object({
  displayName: displayNameSchema,
  district: z.nullable(z.enum(DISTRICTS, 'Choose a district from the list')),
  targetTracks: z.array(z.enum(TRACKS)).check(z.overwrite((tracks) => [...new Set(tracks)])),
  language: z.enum(LANGUAGES),
});

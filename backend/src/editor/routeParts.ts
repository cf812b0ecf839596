import { revisionField } from '@medha/core/editing/fields';
import * as z from 'zod';

export const config = { access: 'editor' } as const;

export const revised = z.object({ revision: revisionField });
export const revisionQuery = z.object({ revision: z.coerce.number().int() });

export const STALE = 'Refused with 409 unless `revision` is the stored one.';

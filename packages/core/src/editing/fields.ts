import * as z from 'zod/mini';

export const idField = z.string('Choose one').check(z.regex(/^[\w-]{1,100}$/, 'Choose one'));

/** The revision that an edit started from. */
export const revisionField = z.int('Say which revision this edit started from');

import * as z from 'zod';

// A backup is gzipped JSON, one value a line: the header, batches of rows, then the footer.
export const FORMAT = { format: 'medha-backup', version: 1 } as const;

export const headerSchema = z.object({
  format: z.literal(FORMAT.format),
  version: z.int(),
  /** The hash of the last migration that the database had. */
  migration: z.string(),
  madeAt: z.string(),
});

/** Each value is PostgreSQL's text for it, which keeps bytes, big numbers and JSON nulls exact. */
const batchSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.unknown()),
});

const footerSchema = z.object({
  rowCount: z.int(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});

export const entrySchema = z.union([batchSchema, footerSchema]);

export type Header = z.infer<typeof headerSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type Footer = z.infer<typeof footerSchema>;

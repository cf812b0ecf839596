export const MEGABYTE = 1_000_000;

export const IMPORT_LIMITS = {
  fileBytes: 30 * MEGABYTE,
  rows: 50_000,
  /** What an .xlsx or .docx may unpack to. */
  unpackedBytes: 120 * MEGABYTE,
  /** The text part of a .docx, which is held as a tree. */
  wordXmlBytes: 25 * MEGABYTE,
  /** A whole bank's export, which only the command line takes. */
  exportBytes: 400 * MEGABYTE,
} as const;

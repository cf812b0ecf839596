/** Packs and questions belong to the phone. */
const BANK = `
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);

-- Narrow, since grading and choosing a quiz read nothing else. History may hold a key without a body.
CREATE TABLE questions (
  id TEXT PRIMARY KEY,
  chapter_id TEXT NOT NULL,
  revision INTEGER NOT NULL,
  correct_index INTEGER, -- null in a tournament until its keys are released
  voided INTEGER NOT NULL,
  template_id TEXT,
  past INTEGER NOT NULL DEFAULT 0,
  lot INTEGER -- a random draw while the question is in an installed chapter pack
) WITHOUT ROWID;
CREATE INDEX questions_by_lot ON questions (chapter_id, lot, past, template_id) WHERE lot IS NOT NULL;

CREATE TABLE bodies (
  question_id TEXT NOT NULL UNIQUE,
  revision INTEGER NOT NULL,
  formula_ids TEXT NOT NULL,
  figure_id TEXT,
  body TEXT NOT NULL
);
CREATE TABLE search_texts (question_id TEXT NOT NULL UNIQUE, text TEXT NOT NULL);
CREATE TABLE formulas (id INTEGER PRIMARY KEY, tex TEXT NOT NULL UNIQUE, placed TEXT NOT NULL);
CREATE TABLE glyphs (id TEXT PRIMARY KEY, outline TEXT NOT NULL);
CREATE TABLE figures (id TEXT PRIMARY KEY, figure TEXT NOT NULL);

CREATE TABLE packs (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  version TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  question_count INTEGER NOT NULL,
  downloaded_at INTEGER NOT NULL,
  header TEXT NOT NULL
);
CREATE TABLE pack_questions (
  pack_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  question_id TEXT NOT NULL,
  PRIMARY KEY (pack_id, position)
) WITHOUT ROWID;
CREATE INDEX pack_questions_by_question ON pack_questions (question_id);

CREATE TABLE books (id TEXT PRIMARY KEY, record TEXT NOT NULL, page INTEGER NOT NULL DEFAULT 1);
`;

/** Records belong to an owner: 'guest' or an account's id. Times are epoch milliseconds. */
const RECORDS = `
CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  owner TEXT NOT NULL,
  kind TEXT NOT NULL,
  mode TEXT NOT NULL,
  ref_id TEXT,
  started_at INTEGER NOT NULL,
  submitted_at INTEGER,
  deadline INTEGER,
  position INTEGER NOT NULL DEFAULT 0,
  total INTEGER NOT NULL,
  requested INTEGER NOT NULL,
  mark INTEGER NOT NULL, -- marks and score are hundredths
  penalty INTEGER NOT NULL,
  score INTEGER NOT NULL DEFAULT 0,
  correct INTEGER NOT NULL DEFAULT 0,
  wrong INTEGER NOT NULL DEFAULT 0,
  skipped INTEGER NOT NULL DEFAULT 0,
  withheld INTEGER NOT NULL DEFAULT 0, -- a tournament sitting whose keys may not be shown
  synced INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX attempts_by_time ON attempts (owner, submitted_at);
CREATE INDEX attempts_by_ref ON attempts (owner, kind, ref_id);

CREATE TABLE answers (
  attempt_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  owner TEXT NOT NULL,
  question_id TEXT NOT NULL,
  option_order TEXT NOT NULL DEFAULT '[0,1,2,3]',
  chosen INTEGER,
  flagged INTEGER NOT NULL DEFAULT 0,
  time_ms INTEGER NOT NULL DEFAULT 0,
  answered_at INTEGER,
  settled INTEGER NOT NULL DEFAULT 0, -- can no longer change, so it counts
  outcome TEXT, -- this and the next two: how the answer now stands in the summaries
  chapter_id TEXT,
  day INTEGER,
  PRIMARY KEY (attempt_id, position)
) WITHOUT ROWID;
CREATE INDEX answers_by_question ON answers (question_id, owner);

CREATE TABLE masteries (
  id TEXT PRIMARY KEY,
  owner TEXT NOT NULL,
  question_id TEXT NOT NULL,
  covers TEXT NOT NULL,
  undone INTEGER NOT NULL
);
CREATE INDEX masteries_by_question ON masteries (owner, question_id);

CREATE TABLE bookmarks (
  question_id TEXT NOT NULL,
  owner TEXT NOT NULL,
  starred INTEGER NOT NULL,
  changed_at INTEGER NOT NULL,
  server_time INTEGER NOT NULL DEFAULT 0, -- of the last change that the server told of
  PRIMARY KEY (question_id, owner)
) WITHOUT ROWID;

CREATE TABLE ai_sets (id TEXT PRIMARY KEY, owner TEXT NOT NULL, record TEXT NOT NULL);

CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  owner TEXT NOT NULL,
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  payload TEXT,
  refusal TEXT,
  UNIQUE (owner, kind, key)
);
CREATE TABLE cursors (owner TEXT PRIMARY KEY, changes INTEGER NOT NULL, corrections INTEGER NOT NULL);
`;

const addAnswer = (row: 'old' | 'new', sign: '+' | '-'): string => `
  INSERT INTO chapter_totals (owner, chapter_id, answered, correct)
    SELECT ${row}.owner, ${row}.chapter_id, ${sign}1, ${sign}(${row}.outcome = 'correct')
    WHERE ${row}.outcome IN ('correct', 'wrong')
    ON CONFLICT DO UPDATE SET answered = answered + excluded.answered, correct = correct + excluded.correct;
  INSERT INTO day_totals (owner, day, chapter_id, answered, correct)
    SELECT ${row}.owner, ${row}.day, ${row}.chapter_id, ${sign}1, ${sign}(${row}.outcome = 'correct')
    WHERE ${row}.outcome IN ('correct', 'wrong')
    ON CONFLICT DO UPDATE SET answered = answered + excluded.answered, correct = correct + excluded.correct;`;

const addProgress = (row: 'old' | 'new', sign: '+' | '-'): string => `
  INSERT INTO chapter_totals (owner, chapter_id, seen)
    SELECT ${row}.owner, ${row}.chapter_id, ${sign}1 WHERE ${row}.pooled
    ON CONFLICT DO UPDATE SET seen = seen + excluded.seen;
  INSERT INTO due_totals (owner, due_day, mistakes)
    SELECT ${row}.owner, ${row}.due_day, ${sign}1 WHERE ${row}.due_day IS NOT NULL
    ON CONFLICT DO UPDATE SET mistakes = mistakes + excluded.mistakes;`;

/** Derived from the records, so that no screen has to read the whole history. */
const SUMMARIES = `
CREATE TABLE progress (
  owner TEXT NOT NULL,
  question_id TEXT NOT NULL,
  chapter_id TEXT NOT NULL,
  pooled INTEGER NOT NULL, -- in an installed chapter pack
  last_seen_at INTEGER NOT NULL,
  due_day INTEGER, -- set while the question is in the mistake bank
  mistake TEXT,
  PRIMARY KEY (owner, question_id)
) WITHOUT ROWID;
CREATE INDEX progress_by_chapter ON progress (chapter_id, owner, last_seen_at);
CREATE INDEX progress_by_due_day ON progress (owner, due_day) WHERE due_day IS NOT NULL;

CREATE TABLE chapter_totals (
  owner TEXT NOT NULL,
  chapter_id TEXT NOT NULL,
  answered INTEGER NOT NULL DEFAULT 0,
  correct INTEGER NOT NULL DEFAULT 0,
  seen INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (owner, chapter_id)
) WITHOUT ROWID;
CREATE TABLE day_totals (
  owner TEXT NOT NULL,
  day INTEGER NOT NULL,
  chapter_id TEXT NOT NULL,
  answered INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  PRIMARY KEY (owner, day, chapter_id)
) WITHOUT ROWID;
CREATE TABLE due_totals (
  owner TEXT NOT NULL,
  due_day INTEGER NOT NULL,
  mistakes INTEGER NOT NULL,
  PRIMARY KEY (owner, due_day)
) WITHOUT ROWID;
CREATE TABLE paper_bests (
  owner TEXT NOT NULL,
  paper_id TEXT NOT NULL,
  score INTEGER NOT NULL,
  PRIMARY KEY (owner, paper_id)
) WITHOUT ROWID;

CREATE TRIGGER answer_graded AFTER UPDATE OF outcome, chapter_id, owner ON answers
BEGIN ${addAnswer('old', '-')} ${addAnswer('new', '+')} END;
CREATE TRIGGER progress_added AFTER INSERT ON progress
BEGIN ${addProgress('new', '+')} END;
CREATE TRIGGER progress_changed AFTER UPDATE ON progress
WHEN (old.chapter_id, old.pooled, old.due_day) IS NOT (new.chapter_id, new.pooled, new.due_day)
BEGIN ${addProgress('old', '-')} ${addProgress('new', '+')} END
`;

/** Applied in order. One that has been released is never edited. */
export const MIGRATIONS = [BANK + RECORDS + SUMMARIES];

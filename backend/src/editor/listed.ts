import { questions } from '../questions/tables';

const { id, revision, status, chapterId, text } = questions;

/** The columns of a `ListedQuestion`. */
export const listedColumns = { id, revision, status, chapterId, text };

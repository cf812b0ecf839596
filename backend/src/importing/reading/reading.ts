import type { Source, UnusedText } from '@medha/core/importing/preview';
import type { Problem } from '@medha/core/importing/problems';
import type { Difficulty } from '@medha/core/questions/question';

import type { ColumnKey } from './answers';
import type { BankExtras, ExportedState } from './bankFile';
import type { Picture, Words } from './found';

/** A question in our markup, with all that is wrong with it as far as the file alone can tell. */
export interface ReadQuestion extends Words {
  row: number;
  sheet?: string;
  number?: number;
  correctIndex: number | null;
  keyByStyle?: ColumnKey['byStyle'];
  figureId?: string;
  /** As the file names them. */
  subject?: string;
  chapter?: string;
  difficulty?: Difficulty;
  credit?: string;
  sources: Source[];
  /** Its sources come from a title over it, not from a tag or cell of its own. */
  isTitled?: boolean;
  /** From an export of ours. */
  id?: string;
  revision?: number;
  exported?: ExportedState;
  problems: Problem[];
}

export interface Reading {
  questions: ReadQuestion[];
  unused: UnusedText[];
  figures: Map<string, Picture>;
  extras?: BankExtras;
}

import { EDITING_LIMITS } from '@medha/core/editing/wire';

import { figureTypeOf } from '../../editor/figureFile';
import type { Picture } from './found';

/** The picture, if the editor's form would take it as a figure too. */
export function usablePicture(bytes?: Buffer): Picture | undefined {
  if (!bytes || bytes.length > EDITING_LIMITS.figureBytes) return undefined;
  try {
    return { mediaType: figureTypeOf(bytes), bytes };
  } catch {
    return undefined;
  }
}

import type { UseQueryResult } from '@tanstack/react-query';

import { isBookmarked, listBookmarks, setBookmark } from '@/db/history/bookmarks';
import type { Bookmark } from '@/db/history/bookmarks';
import type { AppFailure } from '@/lib/failure';

import { queryClient } from './queryClient';
import { localKey, useLocalMutation, useLocalQuery, useOwner } from './useLocalQuery';

/** Newest first. */
export const useBookmarks = (): UseQueryResult<Bookmark[]> =>
  useLocalQuery('bookmarks', ['bookmarks'], listBookmarks);

export interface Star {
  starred: boolean;
  toggle(): void;
  error: AppFailure | null;
}

export function useBookmark(questionId: string): Star {
  const key = ['bookmark', questionId];
  const cacheKey = localKey(useOwner(), key);
  const { data } = useLocalQuery('bookmarks', key, (db, owner) =>
    isBookmarked(db, owner, questionId),
  );
  const { mutate, error } = useLocalMutation((db, owner, starred: boolean) =>
    db
      .write((tx) => setBookmark(tx, owner, { questionId, starred }, Date.now()))
      .catch((failure: unknown) => {
        db.announce(['bookmarks']);
        throw failure;
      }),
  );
  const toggle = (): void => {
    const starred = !queryClient.getQueryData(cacheKey);
    queryClient.setQueryData(cacheKey, starred);
    mutate(starred);
  };
  return { starred: data ?? false, toggle, error };
}

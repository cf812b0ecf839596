import type { QuestionBundle } from '@medha/core/bank/pack';
import type { EditableQuestion, ListedQuestion, Syllabus } from '@medha/core/editing/wire';
import type { Typeset } from '@medha/core/text/formula';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { editorApi } from '@/api/editor';
import type { AppFailure } from '@/lib/failure';

import { queryClient } from '../queryClient';
import { useFailureToast } from '../useFailureToast';
import type { Action } from '../useLocalQuery';

/** Reads again what the open editor screen shows. The screens under it follow when they return. */
export function refreshEditor(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['catalog-check'] });
  return queryClient.invalidateQueries({ queryKey: ['editor'] });
}

export function useEditorQuery<T>(
  key: readonly unknown[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({ queryKey: ['editor', ...key], queryFn: read, subscribed: useIsFocused() });
}

export interface Pages<Page> {
  data: Page[] | undefined;
  error: unknown;
  refetch: () => unknown;
  loadMore: () => void;
}

export function useEditorPages<Page, Cursor>(
  key: readonly unknown[],
  read: (cursor?: Cursor) => Promise<Page>,
  nextOf: (page: Page) => Cursor | null | undefined,
): Pages<Page> {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['editor', ...key],
    queryFn: ({ pageParam }) => read(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: nextOf,
    subscribed: useIsFocused(),
  });
  const loadMore = (): void => void (hasNextPage && !isFetching && fetchNextPage());
  return { data: data?.pages, error, refetch, loadMore };
}

export const typesetOf = (pages: Typeset[] = []): Typeset => ({
  formulas: Object.assign({}, ...pages.map(({ formulas }) => formulas)),
  glyphs: Object.assign({}, ...pages.map(({ glyphs }) => glyphs)),
});

/** A change outside a form. Its failure is shown as a toast. */
export function useEditorAction<Input = void, Output = unknown>(
  act: (input: Input) => Promise<Output>,
): Action<Input, Output> {
  return useMutation<Output, AppFailure, Input>({
    mutationFn: act,
    onError: useFailureToast(),
    onSettled: () => void refreshEditor(),
  });
}

export const useSyllabus = (): UseQueryResult<Syllabus> =>
  useQuery({
    queryKey: ['editor', 'syllabus'],
    queryFn: editorApi.syllabus,
    staleTime: 60_000,
    subscribed: useIsFocused(),
  });

export const useEditableQuestion = (id: string): UseQueryResult<EditableQuestion> =>
  useEditorQuery(['question', id], () => editorApi.question(id));

export function useListedQuestions(ids: string[]): UseQueryResult<QuestionBundle<ListedQuestion>> {
  const sorted = [...ids].sort();
  return useQuery({
    queryKey: ['editor', 'listed', sorted],
    queryFn: () => editorApi.lookUp(sorted),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export const useFigureUri = (id: string | null | undefined): string | undefined =>
  useQuery({
    queryKey: ['figure', id],
    queryFn: () => editorApi.figure(id!),
    enabled: Boolean(id),
    staleTime: Infinity,
  }).data?.uri;

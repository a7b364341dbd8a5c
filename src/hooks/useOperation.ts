import { useInfiniteQuery, useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { InputOf, OperationName, ResultOf } from '@domain/operations';
import type { Page } from '@domain/operations/define';
import { refreshAnswers } from '@/services/cache.service';
import { call } from '@/services/calls.service';

type ReadOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Each input has an answer of its own, so a late reply can never replace a newer one. */
export const readOf = <Name extends OperationName>(name: Name, input: InputOf<Name>) => ({
  queryKey: [name, input],
  queryFn: () => call(name, input),
});

/** Marks an answer that must not be kept for offline use. */
export const PASSING = { meta: { passing: true }, gcTime: 0 };

export const useRead = <Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  options?: ReadOptions<ResultOf<Name>>,
) => useQuery<ResultOf<Name>>({ ...readOf(name, input), ...options });

type NamesGiving<Shape> = {
  [Name in OperationName]: ResultOf<Name> extends Shape ? Name : never;
}[OperationName];
type PagesOptions = { enabled?: boolean } & Partial<typeof PASSING>;

export const useRawPages = <Name extends NamesGiving<{ next: string | null }>>(
  name: Name,
  input: InputOf<Name>,
  options?: PagesOptions,
) =>
  useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) => call(name, { ...input, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).next,
    ...options,
  });

export function usePages<Name extends NamesGiving<Page<unknown>>>(
  name: Name,
  input: InputOf<Name>,
  options?: PagesOptions,
) {
  type Item = ResultOf<Name> extends Page<infer Each> ? Each : never;
  const query = useRawPages(name, input, options);
  const items = useMemo(() => query.data?.pages.flatMap((page) => (page as Page<Item>).items), [query.data]);
  return { ...query, data: items, lastPage: query.data?.pages.at(-1) };
}

/** Something the user does, with its own busy and error state. It is never queued for later. */
export function useTask<Input = void, Result = unknown>(
  task: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => unknown,
) {
  const { mutate, isPending, error, reset, variables } = useMutation({
    mutationFn: (input: Input) => task(input),
    onSuccess: (result) => onDone?.(result),
  });
  return { run: mutate, busy: isPending, error, reset, input: variables };
}

/** A refusal often means that the screen is out of date, so it refreshes after those too. */
export const act = <Name extends OperationName>(name: Name, input: InputOf<Name>) =>
  call(name, input).finally(() => void refreshAnswers());

export const useAct = <Name extends OperationName>(
  name: Name,
  onDone?: (result: ResultOf<Name>) => unknown,
) => useTask((input: InputOf<Name>) => act(name, input), onDone);

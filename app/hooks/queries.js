// What each resource's hooks are built from. A query's key starts with the name of its resource.
import { MINUTE } from '@freelancer-client-work/rules';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useInFront } from '../context/inFront';
import { refreshDeals } from '../services/liveUpdates';
import { toast } from '../utils/toast';

const recordKey = (resource, id) => [resource, 'record', id];

const withItems = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/**
 * A paged list. `data` is its first page, with the `items` of all pages. A `passing` list, such as
 * a search, is not saved for offline use, and shows its last result while the next one loads.
 */
export function useList(resource, fetchPage, params = {}, { passing, ...options } = {}) {
  return useInfiniteQuery({
    queryKey: [resource, 'list', params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: withItems,
    // A screen that is covered neither refetches nor renders until it is back.
    subscribed: useInFront(),
    ...(passing && { meta: { passing }, gcTime: 5 * MINUTE, placeholderData: keepPreviousData }),
    ...options,
  });
}

export function newestRow(queryClient, resource, id) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource, 'list'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages.flatMap((page) => page.items) ?? [])
    .find((row) => row.id === id);
}

/** One record. With `fromLists`, a list's row stands in for it at once, and offline. */
export function useRecord(resource, fetchRecord, id, { fromLists, ...options } = {}) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: recordKey(resource, id),
    queryFn: () => fetchRecord(id),
    subscribed: useInFront(),
    ...(fromLists && {
      initialData: () => newestRow(queryClient, resource, id),
      initialDataUpdatedAt: 1,
    }),
    ...options,
  });
}

/**
 * A change on the server, whose result is a record of `resource`. Whether it works or is refused,
 * the screen is then refetched, so it shows the true state.
 *
 * `run(input, onDone)` shows a failure in a toast. `send(input)` rejects instead, for forms.
 */
export function useAction(resource, call) {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input) => call(input),
    onSuccess(record) {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      if (!record?.id) return;
      queryClient.setQueryData(
        recordKey(resource, record.id),
        (old) => old && { ...old, ...record },
      );
    },
    onSettled: () => void refreshDeals(queryClient, resource),
  });
  return {
    run: (input, onDone) => mutateAsync(input).then(onDone, toast.failure),
    send: mutateAsync,
    isPending,
    input: variables,
  };
}

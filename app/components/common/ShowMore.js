import { Button } from './Button';

/** Asks for the next page of a `query` that sits above a list, where scrolling can't ask for it. */
export function ShowMore({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      kind="secondary"
      title="Show more"
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

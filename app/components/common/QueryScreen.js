import { NotLoaded } from './NotLoaded';
import { Screen } from './Screen';

/** Calls `children` with the query's data once there is some. They render their own `Screen`. */
export function QueryScreen({ query, children }) {
  if (query.data && query.error?.status !== 404) return children(query.data);
  return (
    <Screen>
      <NotLoaded query={query} />
    </Screen>
  );
}

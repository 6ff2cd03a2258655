import { useNavigation } from '@react-navigation/native';
import { Announced } from './Announced';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What shows in place of a query's data: it is on its way, out of reach, gone or refused. */
export function NotLoaded({ query, cards }) {
  const navigation = useNavigation();
  if (query.error?.status === 404) {
    const action = navigation.canGoBack() && {
      title: 'Go back',
      onPress: () => navigation.goBack(),
    };
    return (
      <EmptyState
        icon="help-circle-outline"
        title="No longer here"
        text={query.error.message}
        action={action}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="pending"
        title="Not saved on this device"
        text="It will load when you are back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    const action = { title: 'Try again', onPress: () => query.refetch() };
    return (
      <Announced text={query.error.message}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="That didn't load"
          text={query.error.message}
          action={action}
        />
      </Announced>
    );
  }
  return <Skeleton cards={cards} />;
}

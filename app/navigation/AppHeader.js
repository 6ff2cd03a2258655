import { useIsFocused } from '@react-navigation/native';
import { Header } from '../components/common/Header';
import { IconButton } from '../components/common/IconButton';
import { ROUTES } from '../constants/routes';
import { useInbox } from '../hooks/notifications';
import { useOnline } from '../hooks/useOnline';

function Bell({ navigation }) {
  const count = useInbox()?.unreadCount;
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? `Notifications, ${count} unread` : 'Notifications'}
      count={count}
      onPress={() => navigation.navigate(ROUTES.notifications)}
    />
  );
}

/** A screen's `headerTitle` and `headerRight` options replace its title and the bell. */
function AppHeader({ navigation, options, back }) {
  return (
    <Header
      covered={!useIsFocused()}
      title={options.title}
      middle={options.headerTitle?.({ children: options.title })}
      end={options.headerRight ? options.headerRight() : <Bell navigation={navigation} />}
      onBack={back && (() => navigation.goBack())}
      offline={!useOnline()}
    />
  );
}

export const withHeader = { header: (props) => <AppHeader {...props} /> };

import { Header } from '../components/common/Header';
import { IconButton } from '../components/common/IconButton';
import { ROUTES } from '../constants/routes';
import { useOnline } from '../hooks/useOnline';

function Bell({ navigation }) {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => navigation.navigate(ROUTES.notifications)}
    />
  );
}

/** A screen's `headerTitle` and `headerRight` options replace its title and the bell. */
function AppHeader({ navigation, options, back }) {
  return (
    <Header
      title={options.title}
      middle={options.headerTitle?.()}
      end={options.headerRight ? options.headerRight() : <Bell navigation={navigation} />}
      onBack={back && (() => navigation.goBack())}
      offline={!useOnline()}
    />
  );
}

export const withHeader = { header: (props) => <AppHeader {...props} /> };

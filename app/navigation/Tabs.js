import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/routes';
import { useSession } from '../context/session';
import { useUnreadTotal } from '../hooks/chat';
import { usePendingCount } from '../hooks/invitations';
import { withHeader } from './AppHeader';
import { guardScreen } from './guardScreen';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function CountedTabBar(props) {
  const counts = { [ROUTES.jobs]: usePendingCount(), [ROUTES.messages]: useUnreadTotal() };
  return <TabBar {...props} counts={counts} />;
}

export function Tabs() {
  const { role } = useSession();
  return (
    <Tab.Navigator
      screenOptions={withHeader}
      screenLayout={guardScreen}
      tabBar={(props) => <CountedTabBar {...props} />}
    >
      {TABS[role].map(({ name, component, title, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title, icon }} />
      ))}
    </Tab.Navigator>
  );
}

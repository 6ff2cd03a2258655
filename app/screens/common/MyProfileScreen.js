import { needsProfile, plural } from '@freelancer-client-work/rules';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import { LinkRow } from '../../components/common/LinkRow';
import { NotLoaded } from '../../components/common/NotLoaded';
import { Screen } from '../../components/common/Screen';
import { SkillChips } from '../../components/common/SkillChips';
import { Text } from '../../components/common/Text';
import { useConfirm } from '../../components/common/useConfirm';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { ProfilePrompt } from '../../components/profile/ProfilePrompt';
import { ROUTES } from '../../constants/routes';
import { useAuth, useSession } from '../../context/session';
import { useMe } from '../../hooks/account';
import { formatMonth } from '../../utils/dates';

function Summary({ me, onEdit }) {
  if (me.role === 'client') {
    return (
      <Hero
        badges={<Badge label="Client" />}
        title={me.displayName}
        subtitle={`Member since ${formatMonth(me.createdAt)}`}
      />
    );
  }
  return (
    <>
      <ProfileHero profile={me} />
      {needsProfile(me) ? (
        <ProfilePrompt onPress={onEdit} />
      ) : (
        (me.bio !== '' || me.skills.length > 0) && (
          <Card title="About you">
            {me.bio !== '' && (
              <Text color="secondary" numberOfLines={4}>
                {me.bio}
              </Text>
            )}
            <SkillChips skills={me.skills} />
          </Card>
        )
      )}
    </>
  );
}

function signOutQuestion(unsent) {
  const lost = unsent > 0 ? `${plural(unsent, 'unsent message')} and any drafts` : 'Any drafts';
  return {
    title: 'Sign out?',
    text: `${lost} will be removed from this device.`,
    action: 'Sign out',
    destructive: unsent > 0,
  };
}

export function MyProfileScreen({ navigation }) {
  const me = useMe();
  const { chat } = useSession();
  const { signOut } = useAuth();
  const [confirm, dialog] = useConfirm();
  const to = (route) => () => navigation.navigate(route);

  async function leave() {
    if (await confirm(signOutQuestion(chat.unsentCount()))) signOut();
  }

  return (
    <Screen>
      {me.data ? (
        <Summary me={me.data} onEdit={to(ROUTES.editProfile)} />
      ) : (
        <NotLoaded query={me} cards={1} />
      )}
      <Card title="Settings">
        <LinkRow icon="create-outline" title="Edit profile" onPress={to(ROUTES.editProfile)} />
        <LinkRow
          icon="notifications-outline"
          title="Alerts"
          onPress={to(ROUTES.notificationSettings)}
        />
        <LinkRow icon="key-outline" title="Change password" onPress={to(ROUTES.password)} />
        <LinkRow icon="ban-outline" title="Blocked people" onPress={to(ROUTES.blockedPeople)} />
      </Card>
      <Card title="Account">
        <LinkRow
          acts
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          detail={me.data?.email}
          onPress={leave}
        />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={to(ROUTES.deleteAccount)}
        />
      </Card>
      {dialog}
    </Screen>
  );
}

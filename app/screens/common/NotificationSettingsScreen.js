import { NOTIFICATION_TYPES } from '@freelancer-client-work/rules';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { ROUTES } from '../../constants/routes';
import { useMe, useSetAlert } from '../../hooks/account';
import { useOnline } from '../../hooks/useOnline';
import { LinkButton } from './LinkButton';

const SWITCHES = {
  new_job: { title: 'New jobs', detail: 'Jobs that ask for one of your skills' },
  invitation: { title: 'Invitations', detail: 'New ones, and reminders before they expire' },
  invitation_response: { title: 'Answers to invitations', detail: 'Accepted, rejected or expired' },
  proposal: { title: 'Proposals', detail: 'Sent, withdrawn or declined' },
  offer: { title: 'Offers', detail: 'Received or withdrawn' },
  offer_response: { title: 'Answers to offers', detail: 'Accepted, declined or expired' },
  message: { title: 'Messages', detail: 'New messages and files' },
  milestone: { title: 'Milestones', detail: 'Funded, submitted or approved' },
  contract: { title: 'Contracts', detail: 'Changed or ended' },
};

export function NotificationSettingsScreen() {
  const online = useOnline();
  const setAlert = useSetAlert();
  return (
    <QueryScreen query={useMe()}>
      {({ role, notify, skills }) => (
        <Screen>
          <Card>
            {Object.entries(NOTIFICATION_TYPES)
              .filter(([, { roles }]) => roles.includes(role))
              .map(([type]) => (
                <SwitchRow
                  key={type}
                  {...SWITCHES[type]}
                  on={notify[type]}
                  disabled={!online}
                  onChange={(on) => setAlert(type, on)}
                />
              ))}
          </Card>
          {notify.new_job && skills.length === 0 && (
            <Banner
              tone="pending"
              icon="construct-outline"
              title="Add skills to hear of new jobs"
              text="Your profile has none yet, so no job can match it."
            >
              <LinkButton small title="Edit profile" to={ROUTES.editProfile} />
            </Banner>
          )}
          <Text variant="small" color="muted">
            Alerts reach you while the app is open. What you switch off is still listed under the
            bell
            {role === 'freelancer' ? ', except new jobs.' : '.'}
          </Text>
        </Screen>
      )}
    </QueryScreen>
  );
}

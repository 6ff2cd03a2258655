import { View } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ProfileCards } from '../../components/profile/ProfileCards';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { ROUTES } from '../../constants/routes';
import { useFreelancer } from '../../hooks/freelancers';
import { useJob } from '../../hooks/jobs';
import { layout } from '../../styles/layout';
import { LinkButton } from '../common/LinkButton';
import { MessageButton } from '../common/MessageButton';

/** `jobId` is the job that the client came from, if any. */
export function FreelancerProfileScreen({ route, navigation }) {
  const { id, jobId } = route.params;
  const { data: job } = useJob(jobId);
  const pair = { freelancerId: id, jobId };

  const footer = (
    <BottomBar>
      <View style={layout.wrap}>
        <MessageButton grow userId={id} jobId={jobId} />
        <LinkButton grow title="Invite to job" to={ROUTES.invite} params={pair} />
      </View>
    </BottomBar>
  );

  return (
    <QueryScreen query={useFreelancer(id)}>
      {(profile) => (
        <Screen footer={!profile.deleted && footer}>
          <ProfileHero profile={profile} />
          <ProfileCards profile={profile} job={job} />
          {job?.status === 'open' && !profile.deleted && (
            <Card>
              <LinkRow
                icon="gift-outline"
                title="Send an offer"
                detail="Hire for this job without waiting for a proposal."
                onPress={() => navigation.navigate(ROUTES.sendOffer, pair)}
              />
            </Card>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

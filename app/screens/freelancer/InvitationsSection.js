import { invitationState } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ShowMore } from '../../components/common/ShowMore';
import { InvitationCard } from '../../components/invitations/InvitationCard';
import { ROUTES } from '../../constants/routes';
import { useMe } from '../../hooks/account';
import { useInvitations, useLiveInvitations } from '../../hooks/invitations';
import { space } from '../../styles/tokens';
import { useNow } from '../../utils/useNow';

// More would push the job search off the screen.
const SHOWN_AT_FIRST = 2;
const ANY_PAST = { status: 'past', limit: 1 };

export function InvitationsSection() {
  const navigation = useNavigation();
  const now = useNow();
  const query = useLiveInvitations();
  const skills = useMe().data?.skills;
  const hasPast = useInvitations(ANY_PAST).data?.items.length > 0;
  const [unfolded, setUnfolded] = useState(false);
  const live = query.data?.items ?? [];
  const shown = unfolded ? live : live.slice(0, SHOWN_AT_FIRST);
  const past = { onPress: () => navigation.navigate(ROUTES.pastInvitations) };

  function open({ id, jobId, ...invitation }) {
    if (invitationState(invitation, now) === 'accepted') {
      navigation.navigate(ROUTES.proposalForm, { jobId });
    } else navigation.navigate(ROUTES.invitation, { id });
  }

  if (live.length === 0) {
    return (
      hasPast && (
        <Card style={{ paddingVertical: space.sm }}>
          <LinkRow icon="mail-open-outline" tone="neutral" title="Past invitations" {...past} />
        </Card>
      )
    );
  }

  const folded = live.length - shown.length;
  return (
    <>
      <SectionTitle title="Invitations">
        {hasPast && <Button small flush kind="plain" title="Past invitations" {...past} />}
      </SectionTitle>
      {shown.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          skills={skills}
          now={now}
          onPress={() => open(invitation)}
        />
      ))}
      {folded > 0 ? (
        <Button
          small
          kind="secondary"
          title={query.hasNextPage ? 'Show more' : `Show ${folded} more`}
          onPress={() => setUnfolded(true)}
        />
      ) : (
        <ShowMore query={query} />
      )}
    </>
  );
}

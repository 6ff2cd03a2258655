import { matchingSkills } from '@freelancer-client-work/rules';
import { Card } from '../common/Card';
import { LongText } from '../common/LongText';
import { SkillChips } from '../common/SkillChips';
import { Text } from '../common/Text';

/** A freelancer's skills and bio, for a client. With a `job`, the skills that it asks for are ticked. */
export function ProfileCards({ profile: { skills, bio, deleted }, job }) {
  if (deleted) return null;
  const matching = job && matchingSkills(skills, job.skills);
  return (
    <>
      <Card title="Skills" icon="construct-outline">
        <SkillChips skills={skills} matching={matching} />
        {skills.length === 0 && <Text color="muted">No skills listed yet.</Text>}
        {job && skills.length > 0 && (
          <Text variant="small" color="muted">
            {`Has ${matching.length} of the ${job.skills.length} that your job asks for.`}
          </Text>
        )}
      </Card>
      <Card title="About" icon="person-outline">
        {bio ? <LongText text={bio} /> : <Text color="muted">No bio yet.</Text>}
      </Card>
    </>
  );
}

import { Card } from '../common/Card';
import { SkillChips } from '../common/SkillChips';
import { Text } from '../common/Text';

/** `matching` are those of them that the freelancer has. */
export function JobSkills({ job, matching }) {
  if (job.deleted) return null;
  return (
    <Card title="Skills" icon="construct-outline">
      <SkillChips skills={job.skills} matching={matching} />
      {matching && (
        <Text variant="small" color="muted">
          {`You have ${matching.length} of ${job.skills.length} on your profile.`}
        </Text>
      )}
    </Card>
  );
}

import { excerpt, formatPrice } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { timeAgo } from '../../utils/dates';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { SkillChips } from '../common/SkillChips';
import { Text } from '../common/Text';

export function JobCard({ job, matching, now, onPress }) {
  return (
    <Card onPress={onPress}>
      <PersonRow name={job.client.displayName} detail={timeAgo(job.createdAt, now)}>
        <View style={styles.budget}>
          <Text variant="label" color="onBrand">
            {formatPrice(job.budget, job)}
          </Text>
        </View>
      </PersonRow>
      <View style={styles.words}>
        <Text variant="title" numberOfLines={3}>
          {job.title}
        </Text>
        <Text color="secondary" numberOfLines={3}>
          {excerpt(job.description, 200)}
        </Text>
      </View>
      <SkillChips skills={job.skills} matching={matching} most={4} />
    </Card>
  );
}

const styles = StyleSheet.create({
  budget: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
  words: { gap: space.xs },
});

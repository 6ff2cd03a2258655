import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { size, space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { timeOrDay } from '../../utils/dates';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { CountBadge } from '../common/CountBadge';
import { Text } from '../common/Text';

/** A row of the Messages tab. `line` is `{ lead, alarming, before, match, text }`: one line of a message. */
export function ConversationCard({ peer, job, time, now, line, unreadCount = 0, onPress }) {
  const { lead, alarming, before, match, text } = line;
  const roomy = useRoomyText();
  const unread = unreadCount > 0;
  const variant = unread ? 'label' : 'body';

  return (
    <Card style={styles.card} onPress={onPress}>
      <Avatar name={peer.displayName} size={size.header} />
      <View style={[layout.fill, layout.tight]}>
        <View style={[layout.wrap, styles.top]}>
          <Text variant="heading" numberOfLines={1} style={[styles.words, roomy]}>
            {peer.displayName}
          </Text>
          <Text variant={unread ? 'tag' : 'caption'} color={unread ? 'action' : 'muted'}>
            {time && timeOrDay(time, now)}
          </Text>
        </View>
        {job && <Badge icon="briefcase-outline" label={job.title} style={styles.job} />}
        <View style={layout.row}>
          <Text
            variant={variant}
            color={unread ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.words}
          >
            {lead && (
              <Text
                variant={alarming ? 'label' : variant}
                color={alarming ? 'dangerDeep' : 'muted'}
              >
                {lead}
              </Text>
            )}
            {before}
            {match && <Text variant="label">{match}</Text>}
            {text}
          </Text>
          {unread && (
            <View collapsable={false} role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} color="action" />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  top: { rowGap: 0 },
  words: { flex: 1, textAlign: 'left' },
  job: { alignSelf: 'flex-start', paddingVertical: space.xxs },
});

import { CLOSED_NOTICES } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Quote } from './Quote';

/** Stands in for the composer when nothing can be sent, and keeps its `draft` within reach. */
export function ClosedNotice({ reason, draft, onCopy, onUnblock }) {
  return (
    <View style={styles.notice}>
      <View role="alert" style={[layout.wrap, layout.wideRow]}>
        <Icon name="lock-closed-outline" color="secondary" />
        <Text color="secondary" style={useRoomyText()}>
          {CLOSED_NOTICES[reason]}
        </Text>
        {reason === 'blocked_by_you' && (
          <Button small kind="secondary" title="Unblock" onPress={onUnblock} />
        )}
      </View>
      {draft !== '' && (
        <View style={layout.row}>
          <Quote author="Your draft is kept" excerpt={draft} style={layout.fill} />
          <IconButton
            icon="copy-outline"
            label="Copy draft"
            color="brand"
            onPress={() => onCopy(draft)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.md, padding: space.lg } });

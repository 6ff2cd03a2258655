import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, size, space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

const DEALS = {
  invitation: 'Invitation',
  proposal: 'Proposal',
  offer: 'Offer',
  contract: 'Contract',
};

const TONES = {
  pending: 'pending',
  sent: 'pending',
  submitted: 'info',
  shortlisted: 'info',
  accepted: 'success',
  hired: 'success',
  active: 'success',
  rejected: 'danger',
  declined: 'danger',
};

/** The job that a conversation is about, and where the `deal` on it stands if there is one. */
export function DealStrip({ job, deal, onOpen }) {
  const roomy = useRoomyText();
  const standing = deal && `${DEALS[deal.type]} ${deal.status}`;
  return (
    <Tap
      label={`${job.title}, ${standing ?? 'view job'}`}
      style={[layout.row, styles.strip]}
      onPress={() => onOpen(deal ?? { type: 'job', id: job.id })}
    >
      <Icon name="briefcase-outline" size={size.iconSmall} color="brand" />
      <View style={[layout.fill, layout.wrap, styles.words]}>
        <Text variant="label" color="brand" numberOfLines={1} style={roomy}>
          {job.title}
        </Text>
        {deal && <Badge label={standing} tone={TONES[deal.status] ?? 'neutral'} />}
      </View>
      <Icon name="chevron-forward" size={size.iconSmall} color="inputEdge" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { rowGap: 0, paddingVertical: space.xs },
});

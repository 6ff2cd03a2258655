import { canMoveMilestone, formatMoney } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { LongText } from '../../../components/common/LongText';
import { Text } from '../../../components/common/Text';
import { useConfirm } from '../../../components/common/useConfirm';
import { MilestoneTerms } from '../../../components/contracts/MilestoneTerms';
import { milestoneBadge, milestoneHint } from '../../../components/contracts/status';
import { useSession } from '../../../context/session';
import { useMilestoneMove } from '../../../hooks/contracts';
import { useOnline } from '../../../hooks/useOnline';
import { layout } from '../../../styles/layout';
import { colors, radius, space } from '../../../styles/tokens';

function Note({ milestone: { note, returnedAt } }) {
  if (!note && !returnedAt) return null;
  return (
    <View style={styles.note}>
      <Text variant="tag" color={returnedAt ? 'pending' : 'muted'}>
        {returnedAt ? 'Changes requested' : 'Note'}
      </Text>
      {note && <LongText text={note} />}
    </View>
  );
}

/** A milestone and this side's moves. `onOpen(move)` asks for the sheet of one that has a form. */
export function MilestoneCard({ milestone, contract, onOpen }) {
  const { role } = useSession();
  const online = useOnline();
  const approve = useMilestoneMove(milestone.id, 'approve');
  const remove = useMilestoneMove(milestone.id, 'remove');
  const [confirm, dialog] = useConfirm();

  const { title } = milestone;
  const { currency } = contract.job;
  const hint = milestoneHint(role, milestone, contract);
  const can = (move) => canMoveMilestone(move, role, milestone, contract);
  const disabled = !online || remove.isPending;
  const opens = (move) => ({ disabled, onPress: () => onOpen(move) });

  async function askToApprove() {
    const amount = formatMoney(milestone.amount, currency);
    const agreed = await confirm({
      title: `Approve “${title}”?`,
      text: `${amount} will be released to ${contract.freelancer.displayName}. This can't be undone.`,
      action: `Release ${amount}`,
    });
    if (agreed) approve.run();
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete “${title}”?`,
      text: `The contract's total goes down, and ${contract.freelancer.displayName} is told.`,
      action: 'Delete milestone',
      cancel: 'Keep it',
      destructive: true,
    });
    if (agreed) remove.run();
  }

  return (
    <Card role="group" aria-label={title}>
      <MilestoneTerms milestone={milestone} currency={currency}>
        <Badge {...milestoneBadge(milestone, contract)} />
      </MilestoneTerms>
      <Note milestone={milestone} />
      {hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
      {can('fund') && (
        <View style={layout.wrap}>
          <Button small grow icon="card-outline" title="Fund" {...opens('fund')} />
          {can('edit') && (
            <>
              <IconButton boxed icon="create-outline" label="Edit" {...opens('edit')} />
              <IconButton
                boxed
                icon="trash-outline"
                color="dangerDeep"
                label="Delete"
                disabled={disabled}
                onPress={askToDelete}
              />
            </>
          )}
        </View>
      )}
      {can('submit') && <Button small title="Submit work" {...opens('submit')} />}
      {can('approve') && (
        <View style={layout.wrap}>
          <Button
            small
            grow
            kind="secondary"
            title="Request changes"
            {...opens('requestChanges')}
          />
          <Button
            small
            grow
            kind="accept"
            title="Approve"
            busy={approve.isPending}
            disabled={disabled}
            onPress={askToApprove}
          />
        </View>
      )}
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.sunken,
  },
});

import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { priceAndType } from '../jobs/wording';

function Option({ job, on, onPress }) {
  const bar = job.barToInviting;
  const mark = on ? 'radio-button-on' : 'radio-button-off';
  return (
    <Tap
      role="radio"
      aria-checked={on}
      disabled={Boolean(bar)}
      style={layout.wideRow}
      onPress={onPress}
    >
      <Icon
        name={bar ? 'remove-circle-outline' : mark}
        size={size.iconLarge}
        color={on ? 'action' : 'inputEdge'}
      />
      <View style={layout.fill}>
        <Text variant="label" color={bar ? 'muted' : 'text'} numberOfLines={2}>
          {job.title}
        </Text>
        <Text variant="small" color="muted">
          {bar ?? priceAndType(job)}
        </Text>
      </View>
    </Tap>
  );
}

/** One of a client's open jobs. If it starts `settled`, the others wait behind a button. */
export function JobChoice({ jobs, chosen, settled, onChoose }) {
  const [asked, setAsked] = useState(false);
  const open = asked || !settled || !chosen;
  return (
    <Card title="Job">
      <View role="radiogroup" aria-label="Job" style={layout.stack}>
        {(open ? jobs : [chosen]).map((job) => (
          <Option key={job.id} job={job} on={job === chosen} onPress={() => onChoose(job.id)} />
        ))}
      </View>
      {!open && jobs.length > 1 && (
        <Button small kind="secondary" title="Choose another job" onPress={() => setAsked(true)} />
      )}
    </Card>
  );
}

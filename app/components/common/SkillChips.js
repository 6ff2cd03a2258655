import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Badge } from './Badge';

/** Those among `matching` come first, with a tick. Beyond `most` they are counted, not shown. */
export function SkillChips({ skills, matching = [], most = Infinity }) {
  if (skills.length === 0) return null;
  const wraps = most === Infinity;
  return (
    <View style={layout.wrap}>
      {[...new Set([...matching, ...skills])]
        .slice(0, most)
        .map((skill, place) =>
          matching.includes(skill) ? (
            <Badge key={place} label={skill} wraps={wraps} tone="success" icon="checkmark" />
          ) : (
            <Badge key={place} label={skill} wraps={wraps} />
          ),
        )}
      {skills.length > most && <Badge label={`+${skills.length - most}`} tone="neutral" />}
    </View>
  );
}

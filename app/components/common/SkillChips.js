import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Badge } from './Badge';

/** Those among `matching` come first, with a tick. Beyond `most` they are counted, not shown. */
export function SkillChips({ skills, matching = [], most = skills.length }) {
  if (skills.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {[...new Set([...matching, ...skills])]
        .slice(0, most)
        .map((skill, place) =>
          matching.includes(skill) ? (
            <Badge key={place} label={skill} tone="success" icon="checkmark" />
          ) : (
            <Badge key={place} label={skill} />
          ),
        )}
      {skills.length > most && <Badge label={`+${skills.length - most}`} tone="neutral" />}
    </View>
  );
}

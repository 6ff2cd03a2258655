import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryList } from '../../components/common/QueryList';
import { useBlockedPeople, useUnblock } from '../../hooks/account';
import { useOnline } from '../../hooks/useOnline';

const NOBODY = {
  icon: 'ban-outline',
  title: 'Nobody is blocked',
  text: 'You can block someone from the menu in your conversation with them.',
};

export function BlockedPeopleScreen() {
  const online = useOnline();
  const unblock = useUnblock();
  return (
    <QueryList
      query={useBlockedPeople()}
      empty={NOBODY}
      renderItem={({ id, displayName }) => (
        <Card>
          <PersonRow name={displayName}>
            <Button
              small
              kind="secondary"
              title="Unblock"
              label={`Unblock ${displayName}`}
              disabled={!online}
              busy={unblock.isPending && unblock.input === id}
              onPress={() => unblock.run(id)}
            />
          </PersonRow>
        </Card>
      )}
    />
  );
}

import { BottomBar, NEEDS_CONNECTION } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useOnline } from '../../hooks/useOnline';

/** A bar with one button that needs a connection. Offline, it is disabled and says why. */
export function SubmitBar({ note, children, ...button }) {
  const online = useOnline();
  return (
    <BottomBar note={online ? note : NEEDS_CONNECTION}>
      {children}
      <Button {...button} disabled={!online || button.disabled} />
    </BottomBar>
  );
}

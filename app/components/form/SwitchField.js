import { useController } from 'react-hook-form';
import { SwitchRow } from '../common/SwitchRow';

export function SwitchField({ control, name, ...props }) {
  const { field } = useController({ control, name });
  return <SwitchRow on={field.value} onChange={field.onChange} {...props} />;
}

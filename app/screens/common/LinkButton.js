import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';

/** A button that goes to the screen `to`, or back to it if it is already open underneath. */
export function LinkButton({ to, params, ...button }) {
  const navigation = useNavigation();
  return <Button onPress={() => navigation.navigate(to, params)} {...button} />;
}

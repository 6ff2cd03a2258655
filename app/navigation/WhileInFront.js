import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/** A browser keeps covered tabs in the page, where the Tab key would still stop at their controls. */
export function WhileInFront(props) {
  return <View inert={!useIsFocused()} {...props} />;
}

import { ScrollView } from 'react-native';

// The page shrinks for the keyboard. The list keeps its own place, which the browser would do again.
export function Scroller(props) {
  return <ScrollView {...props} tabIndex={0} style={{ overflowAnchor: 'none' }} />;
}

import { useWindowDimensions } from 'react-native';
import { layout } from './layout';

const LARGE_TEXT = 1.3;
const LEAST = { flex: 1, minWidth: '30%' };

/** The style of the words in a wrapping row. With large text, what is beside them moves below. */
export const useRoomyText = () =>
  useWindowDimensions().fontScale > LARGE_TEXT ? layout.roomy : LEAST;

import { createContext, use } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { colors } from '../../styles/tokens';

// The library takes its bars as component types, and would remount ones made during a render.
const Bars = createContext(null);
const Header = () => use(Bars).header;
const Footer = () => use(Bars).footer;

// It measures an image once, so the full one must replace its thumbnail as a new page.
const keyOf = ({ uri }, index) => `${index} ${uri}`;

// It also measures again for each new object.
const sources = new WeakMap();
function sourceOf({ file, uri }) {
  if (!sources.has(file) || sources.get(file).uri !== uri) sources.set(file, { uri });
  return sources.get(file);
}

/** Swipes between `pages` of `{ file, uri }`, with pinch and double-tap zoom. */
export function Pager({ pages, start, header, footer, onIndexChange, onClose }) {
  // A pull past either end rounds to a page that does not exist.
  const change = (index) => onIndexChange(Math.min(index, pages.length - 1));
  return (
    <Bars value={{ header, footer }}>
      <ImageViewing
        visible
        images={pages.map(sourceOf)}
        imageIndex={start}
        keyExtractor={keyOf}
        backgroundColor={colors.night}
        HeaderComponent={Header}
        FooterComponent={Footer}
        onImageIndexChange={change}
        onRequestClose={onClose}
      />
    </Bars>
  );
}

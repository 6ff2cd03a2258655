import { createContext, use, useState } from 'react';
import { Keyboard } from 'react-native';
import { toast } from '../../utils/toast';
import { ActionSheet } from '../common/ActionSheet';
import { describeFile, HAND_OFFS } from './wording';
import { Viewer } from './Viewer';

const Host = createContext(null);

/** `copyOf(file, options)`, `open(file)` and `showMenu(file)`. */
export const useHost = () => use(Host);

/** Lets the files inside it open. `getImages` gives those that the viewer swipes through. */
export function FileHost({ files, getImages, children }) {
  const [viewing, setViewing] = useState(null);
  const [menu, setMenu] = useState(null);

  const handOff = (way, file) =>
    files.handOff(way, file).then((done) => done && toast.success(done), toast.failure);

  function open(file) {
    Keyboard.dismiss();
    if (!file.width) return handOff('preview', file);
    const images = getImages();
    const start = images.findIndex(({ id }) => id === file.id);
    return setViewing(start < 0 ? { images: [file], start: 0 } : { images, start });
  }

  const host = { copyOf: files.copyOf, open, showMenu: (file) => setMenu({ file, open: true }) };

  return (
    <Host value={host}>
      {children}
      {viewing && (
        <Viewer {...viewing} files={files} onHandOff={handOff} onClose={() => setViewing(null)} />
      )}
      {menu && (
        <ActionSheet
          visible={menu.open}
          title={menu.file.fileName}
          subtitle={describeFile(menu.file)}
          onClose={() => setMenu({ ...menu, open: false })}
          actions={files.handOffs.map((way) => ({
            ...HAND_OFFS[way],
            onPress: () => handOff(way, menu.file),
          }))}
        />
      )}
    </Host>
  );
}

import { FileCard } from './FileCard';
import { useHost } from './FileHost';
import { ImageAttachment } from './ImageAttachment';
import { useStore } from '../../utils/useStore';

/**
 * A file in a message or a proposal, inside a FileHost. Until it is uploaded, `upload` is a
 * store of its progress (null while it waits), and `onCancel` calls it off.
 */
export function AttachedFile({ file, upload, onCancel, onLongPress, onBrand, style }) {
  const { copyOf, open, showMenu } = useHost();
  const sent = useStore(upload);
  const copy = copyOf(file);
  const received = useStore(copy).progress;
  const press = { onPress: () => open(file), onLongPress };
  const sending = upload && { verb: 'Uploading', progress: sent, onCancel };

  if (file.width) return <ImageAttachment file={file} transfer={sending} {...press} />;

  const receiving = received !== null && {
    verb: 'Downloading',
    progress: received,
    onCancel: copy.cancel,
  };
  return (
    <FileCard
      file={file}
      onBrand={onBrand}
      style={style}
      transfer={sending || receiving}
      action={{
        icon: 'download-outline',
        label: `Save or share ${file.fileName}`,
        onPress: () => showMenu(file),
      }}
      {...press}
    />
  );
}

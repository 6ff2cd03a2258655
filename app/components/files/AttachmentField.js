import { formatSize, MAX_FILE_BYTES } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { PhotoAccessSheet } from './PhotoAccessSheet';
import { StagedFile } from './StagedFiles';
import { useStore } from '../../utils/useStore';

/** A form's optional file. `attachment` is from `useSingleAttachment`. */
export function AttachmentField({ attachment: { staged, upload, cancel } }) {
  const progress = useStore(upload);
  const [file] = staged.files;
  const transfer = progress !== null && { verb: 'Uploading', progress, onCancel: cancel };
  const look = { kind: 'secondary', small: true, grow: true };

  return (
    <View style={layout.tight}>
      <Text variant="label">Attachment (optional)</Text>
      {file ? (
        <StagedFile file={file} staged={staged} transfer={transfer} />
      ) : (
        <View style={layout.wrap}>
          <Button
            {...look}
            icon="image-outline"
            title="Photo"
            label="Attach a photo"
            onPress={staged.pickImages}
          />
          <Button
            {...look}
            icon="attach"
            title="File"
            label="Attach a file"
            onPress={staged.pickDocuments}
          />
        </View>
      )}
      <Text variant="small" color="muted">
        An image, PDF, Office document, text or zip file, up to {formatSize(MAX_FILE_BYTES)}.
      </Text>
      <PhotoAccessSheet staged={staged} />
    </View>
  );
}

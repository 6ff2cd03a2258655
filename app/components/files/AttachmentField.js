import { formatSize, MAX_FILE_BYTES } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useStore } from '../../utils/useStore';
import { Button } from '../common/Button';
import { Field } from '../form/Field';
import { PhotoAccessSheet } from './PhotoAccessSheet';
import { StagedFile } from './StagedFiles';

const HINT = `An image, PDF, Office document, text or zip file, up to ${formatSize(MAX_FILE_BYTES)}.`;

/** A form's optional file. `attachment` is from `useSingleAttachment`. */
export function AttachmentField({ attachment: { staged, upload, cancel } }) {
  const progress = useStore(upload);
  const [file] = staged.files;
  const transfer = progress !== null && { verb: 'Uploading', progress, onCancel: cancel };
  const look = { kind: 'secondary', small: true, grow: true };

  return (
    <Field label="Attachment (optional)" hint={HINT}>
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
      <PhotoAccessSheet staged={staged} />
    </Field>
  );
}

import { formatSize } from '@freelancer-client-work/rules';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { Text } from '../common/Text';
import { FileCard } from './FileCard';
import { PhotoAccessSheet } from './PhotoAccessSheet';

export function StagedFile({ file, staged, ...props }) {
  const action = {
    icon: 'close',
    label: `Remove ${file.fileName}`,
    onPress: () => staged.remove(file),
  };
  return <FileCard file={file} copyOf={staged.copyOf} action={action} {...props} />;
}

/** The strip of files that wait above the composer. `staged` is from `useStagedFiles`. */
export function StagedFiles({ staged }) {
  const { files } = staged;
  const total = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const strip = useRef(null);
  const width = useRef(0);

  function revealAdded(contentWidth) {
    if (contentWidth > width.current) strip.current?.scrollToEnd();
    width.current = contentWidth;
  }

  return (
    <>
      {files.length > 1 && (
        <Text variant="tag" color="secondary" style={styles.count}>
          {files.length} files · {formatSize(total)}
        </Text>
      )}
      {files.length > 0 && (
        <ScrollView
          ref={strip}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={revealAdded}
          style={styles.strip}
          contentContainerStyle={styles.content}
        >
          {files.map((file) => (
            <StagedFile key={file.id} file={file} staged={staged} style={styles.file} />
          ))}
        </ScrollView>
      )}
      <PhotoAccessSheet staged={staged} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingTop: space.sm },
  strip: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
  file: { maxWidth: 240 },
});

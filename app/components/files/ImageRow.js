import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { Tap } from '../common/Tap';
import { useHost } from './FileHost';
import { Thumbnail } from './Thumbnail';

const COLUMNS = 3;

/** Splits images into the rows of a grid. */
export const toRows = (images) =>
  Array.from({ length: Math.ceil(images.length / COLUMNS) }, (_, row) => ({
    id: `row ${row}`,
    images: images.slice(row * COLUMNS, (row + 1) * COLUMNS),
  }));

export function ImageRow({ images }) {
  const { copyOf, open } = useHost();
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMNS }, (_, column) => images[column]).map((file, column) => (
        <View key={column} style={styles.cell}>
          {file && (
            <Tap
              label={`Open image ${file.fileName}`}
              style={styles.image}
              onPress={() => open(file)}
            >
              <Thumbnail file={file} copyOf={copyOf} />
            </Tap>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  image: {
    aspectRatio: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});

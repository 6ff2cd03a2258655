import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, PillRow } from '../../components/common/Pill';
import { QueryList } from '../../components/common/QueryList';
import { AttachedFile } from '../../components/files/AttachedFile';
import { FileHost } from '../../components/files/FileHost';
import { ImageRow, toRows } from '../../components/files/ImageRow';
import { useConversationFiles, useFileHost } from '../../hooks/files';
import { colors } from '../../styles/tokens';

const EMPTY = {
  Images: {
    icon: 'images-outline',
    title: 'No images yet',
    text: 'Screenshots and photos sent in this conversation are collected here.',
  },
  Documents: {
    icon: 'folder-open-outline',
    title: 'No documents yet',
    text: 'PDFs, Office documents, text and zip files sent in this conversation are collected here.',
  },
};
const SCREENFUL = 15;

const typeOf = (item) => (item.images ? 'row' : 'document');

const renderItem = (item) =>
  item.images ? (
    <ImageRow images={item.images} />
  ) : (
    <AttachedFile file={item} style={styles.document} />
  );

export function ConversationFilesScreen({ route }) {
  const { files } = useFileHost();
  const query = useConversationFiles(route.params.id);
  const [chosen, setChosen] = useState(null);

  // A message that was deleted while the page was being read has no file.
  const all = query.data?.items.flatMap(({ attachment }) => attachment ?? []) ?? [];
  const images = all.filter(({ width }) => width);
  const documents = all.filter(({ width }) => !width);
  const tab = chosen ?? (images.length === 0 && documents.length > 0 ? 'Documents' : 'Images');
  const items = tab === 'Images' ? toRows(images) : documents;

  // A page may hold only the other kind, and a short list never scrolls to ask for the next.
  const { fetchNextPage } = query;
  const wantsMore =
    query.hasNextPage && query.fetchStatus === 'idle' && !query.error && items.length < SCREENFUL;
  useEffect(() => void (wantsMore && fetchNextPage()), [wantsMore, fetchNextPage]);

  const tabs = (
    <PillRow role="radiogroup" aria-label="Kind of file">
      {Object.keys(EMPTY).map((name) => (
        <Pill
          key={name}
          role="radio"
          title={name}
          on={tab === name}
          onPress={() => setChosen(name)}
        />
      ))}
    </PillRow>
  );

  return (
    <FileHost files={files} getImages={() => images}>
      <QueryList
        query={query}
        items={items}
        header={tabs}
        renderItem={renderItem}
        getItemType={typeOf}
        empty={!query.hasNextPage && EMPTY[tab]}
      />
    </FileHost>
  );
}

const styles = StyleSheet.create({
  document: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
});

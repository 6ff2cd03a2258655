import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { layout } from '../../styles/layout';
import { ListCell } from '../common/ListCell';
import { BetweenMessages, continues } from './Dividers';
import { LatestButton } from './LatestButton';
import { MessageRow } from './MessageRow';
import { LastWord, MoreMessages, NoMoreMessages } from './TimelineEnds';
import { usePlace } from './usePlace';

const FROM_BOTTOM = { startRenderingFromBottom: true };
const SCREENS_AHEAD = 2;
// A message is read once a line or so of it has stood in view.
const READ_WHEN = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 150 };

const keyOf = ({ id }) => id;

// A row is reused only for its own kind, which has the same views inside.
function kindOf({ attachment, file }) {
  const attached = attachment ?? file;
  if (!attached) return 'text';
  return attached.width ? 'image' : 'file';
}

/** A conversation's messages, opened at the timeline's anchor. `ref` gets `goToEnd()`. */
export function Timeline({ ref, timeline: latest, unreadCount, actions }) {
  const list = useRef(null);
  const { timeline, away, litId, goToEnd, listProps } = usePlace(list, latest);
  const { entries, hasOlder, hasNewer, pagingError, firstUnreadId } = timeline;
  useImperativeHandle(ref, () => ({ goToEnd }));

  const last = entries.at(-1);
  const failed = Boolean(pagingError);

  const renderItem = ({ item, index }) => (
    <MessageRow
      entry={item}
      joined={continues(entries[index - 1], item)}
      first={index === 0 && !hasOlder}
      firstUnread={item.id === firstUnreadId}
      lit={item.id === litId}
      actions={actions}
    />
  );

  function markRead({ viewableItems }) {
    // FlashList's timer can outlive a list that was replaced before anyone could read it.
    if (!list.current) return;
    actions.markRead(Math.max(0, ...viewableItems.map(({ item }) => item?.seq ?? 0)));
  }

  function goToLatest() {
    actions.jumpToLatest();
    goToEnd();
  }

  return (
    <View style={layout.fill}>
      <FlashList
        ref={list}
        testID="timeline"
        data={entries}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={BetweenMessages}
        ListHeaderComponent={
          hasOlder ? (
            <MoreMessages which="earlier" failed={failed} onLoad={actions.loadOlder} />
          ) : (
            <NoMoreMessages />
          )
        }
        ListFooterComponent={
          hasNewer ? (
            <MoreMessages which="later" failed={failed} onLoad={actions.loadNewer} />
          ) : (
            <LastWord state={last.senderId === actions.userId && !last.deleted && last.state} />
          )
        }
        onStartReached={actions.loadOlder}
        onStartReachedThreshold={SCREENS_AHEAD}
        onEndReached={actions.loadNewer}
        onEndReachedThreshold={SCREENS_AHEAD}
        viewabilityConfig={READ_WHEN}
        onViewableItemsChanged={markRead}
        {...listProps}
      />
      {away && <LatestButton count={unreadCount} onPress={goToLatest} />}
    </View>
  );
}

import { useEffect, useMemo, useRef } from "react";
import { FlatList } from "react-native";
import { useShallow } from "zustand/react/shallow";

import AppText from "../../../../components/atoms/AppText/AppText";
import { useDayLabel } from "../../../../hooks/useDayLabel";
import { useStoreSettings } from "../../../../hooks/useRegister";
import { useChat } from "../../../../hooks/useSupport";
import EmptyThread from "./EmptyThread";
import MessageRow from "./MessageRow";
import OlderMessagesStatus from "./OlderMessagesStatus";
import RatingCard from "./RatingCard";
import { useStyles } from "./styles";
import { buildThreadRows } from "./threadRows";
import TypingIndicator from "./TypingIndicator";
import { useOlderMessages } from "./useOlderMessages";

// Leaves the draft out, so that typing does not render the list.
function selectThread({ messages, outbox, agentReadSequence, agentReadAt }) {
  return { messages, outbox, agentReadSequence, agentReadAt };
}

const getRowKey = (row) => row.id;

function renderItem({ item }) {
  return item.day ? <DaySeparator day={item.day} /> : <MessageRow {...item} />;
}

export default function Thread() {
  const styles = useStyles();
  const { timeZone } = useStoreSettings();
  const thread = useChat(useShallow(selectThread));
  const rows = useMemo(() => buildThreadRows(thread, timeZone), [thread, timeZone]);
  const olderMessages = useOlderMessages();
  const listRef = useRef(null);

  const lastWrittenId = thread.outbox.at(-1)?.message.id;
  useEffect(() => {
    if (lastWrittenId) listRef.current.scrollToOffset({ offset: 0 });
  }, [lastWrittenId]);

  if (rows.length === 0) return <EmptyThread />;
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {rows[0].message.kind === "resolution" && <RatingCard />}
          <TypingIndicator />
        </>
      }
      ListFooterComponent={<OlderMessagesStatus {...olderMessages} />}
      onEndReached={olderMessages.error ? undefined : olderMessages.loadMessages}
      onEndReachedThreshold={1}
    />
  );
}

function DaySeparator({ day }) {
  const getDayLabel = useDayLabel();
  const styles = useStyles();
  return (
    <AppText variant="caption" color="secondary" align="center" style={styles.event}>
      {getDayLabel(day)}
    </AppText>
  );
}

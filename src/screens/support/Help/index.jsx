import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import SplitView from "../../../components/molecules/SplitView/SplitView";
import { countUnread } from "../../../domain/supportChat";
import { useRegister } from "../../../hooks/useRegister";
import { useChat } from "../../../hooks/useSupport";
import { markChatRead } from "../../../state/support/messages";
import Screen from "../../shared/Screen";
import GuideList from "../GuideList";
import Checklist from "./Checklist";
import Composer from "./composer/Composer";
import Thread from "./thread/Thread";

export default function HelpScreen() {
  const register = useRegister();
  const unreadCount = useChat(countUnread);

  useFocusEffect(register.chatSync.openChat);
  useFocusEffect(
    useCallback(() => {
      if (unreadCount > 0) markChatRead(register);
    }, [register, unreadCount]),
  );

  return (
    <Screen>
      <SplitView pane={<GuideList />}>
        <Checklist />
        <Thread />
        <Composer />
      </SplitView>
    </Screen>
  );
}

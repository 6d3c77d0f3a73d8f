import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import Pill from "../../components/atoms/Pill/Pill";
import { countUnread } from "../../domain/supportChat";
import { useNotices } from "../../hooks/useApp";
import { useChat, useChatStatus } from "../../hooks/useSupport";

/** The drawer keeps this mounted on every screen, so it also announces each new reply. */
export default function UnreadBadge() {
  const { t } = useTranslation();
  const count = useChat(countUnread);
  useReplyToast(count);
  return count > 0 ? <Pill tone="error" label={t("support.unread", { count })} /> : null;
}

function useReplyToast(unreadCount) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useNotices();
  const isChatOpen = useChatStatus((status) => status.isChatOpen);
  const hasLoaded = useChat((chat) => chat.hasLoaded);
  const previousCountRef = useRef(null);

  useEffect(() => {
    if (unreadCount > (previousCountRef.current ?? unreadCount) && !isChatOpen) {
      const action = { label: t("common.view"), onPress: () => navigation.navigate("Help") };
      showToast(t("support.newReply"), { action });
    }
    // Replies in the first download are not new.
    previousCountRef.current = hasLoaded ? unreadCount : null;
  }, [unreadCount, hasLoaded, isChatOpen, navigation, showToast, t]);
}

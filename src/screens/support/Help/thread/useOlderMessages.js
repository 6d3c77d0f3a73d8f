import { useMutation } from "@tanstack/react-query";

import { useRegister } from "../../../../hooks/useRegister";
import { useChat } from "../../../../hooks/useSupport";

export function useOlderMessages() {
  const { chatSync } = useRegister();
  const hasOlderMessages = useChat((chat) => chat.messages[0]?.sequence > 1);
  const { mutate, isPending, error } = useMutation({
    mutationFn: chatSync.loadOlderMessages,
    networkMode: "always",
    gcTime: 0,
  });

  function loadMessages() {
    if (hasOlderMessages && !isPending) mutate();
  }

  return { loadMessages, isLoading: isPending, error };
}

import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import AppText from "../../components/atoms/AppText/AppText";
import Chip from "../../components/atoms/Chip/Chip";
import Row from "../../components/atoms/Row/Row";
import Stack from "../../components/atoms/Stack/Stack";
import { useAction } from "../../hooks/useAction";
import { useNotices } from "../../hooks/useApp";

/** The text that goes with a poster, and a button that puts it on the clipboard. */
export default function CopyText({ text }) {
  const { t } = useTranslation();
  const { showToast } = useNotices();
  const [handleCopy] = useAction(async () => {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error("the clipboard refused the write");
    showToast(t("posters.copied"));
  });
  return (
    <Stack gap="xs">
      <Row>
        <AppText isFlexible variant="strong">
          {t("posters.copyTitle")}
        </AppText>
        <Chip icon="copy-outline" label={t("posters.copy")} onPress={handleCopy} />
      </Row>
      <AppText selectable color="secondary">
        {text}
      </AppText>
    </Stack>
  );
}

import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import Row from "../../../../components/atoms/Row/Row";
import { useStyles } from "./styles";

/** `children` is the attachment's thumbnail or icon. */
export default function DraftAttachment({ label, onRemove, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.attachment}>
      <Row>
        {children}
        <AppText variant="label">{label}</AppText>
      </Row>
      <IconButton
        icon="close-circle"
        color="secondary"
        label={`${t("common.remove")}: ${label}`}
        onPress={onRemove}
      />
    </Row>
  );
}

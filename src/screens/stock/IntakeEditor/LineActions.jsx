import { useTranslation } from "react-i18next";

import Chip from "../../../components/atoms/Chip/Chip";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";

export default function LineActions({ line, editor, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t("intakes.removeLine")}
        onPress={() => editor.deleteLine(line)}
      />
      <Chip label={t("intakes.changeProduct")} onPress={() => editor.openSheet("match", line)} />
      {children}
    </Row>
  );
}

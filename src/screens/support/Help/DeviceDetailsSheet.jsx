import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import Sheet from "../../../components/molecules/Sheet/Sheet";

/** Lists every field of `details`, so that nothing is sent unseen. */
export default function DeviceDetailsSheet({ details, footer, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("deviceDetails.title")}
      subtitle={t("deviceDetails.privacy")}
      footer={footer}
      onClose={onClose}
    >
      <Card>
        {Object.entries(details).map(([name, value]) => (
          <Row key={name} align="flex-start">
            <AppText isFlexible color="secondary">
              {t(`deviceDetails.fields.${name}`)}
            </AppText>
            <AppText isFlexible align="right">
              {formatDetail(t, value)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

function formatDetail(t, value) {
  if (typeof value === "boolean") return t(value ? "deviceDetails.yes" : "deviceDetails.no");
  if (Array.isArray(value)) return value.join("\n") || t("deviceDetails.none");
  if (typeof value !== "object") return String(value);
  return [t(`devices.status.${value.status}`), value.settings].filter(Boolean).join("\n");
}

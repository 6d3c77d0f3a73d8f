import { useTranslation } from "react-i18next";

import Pill from "../../components/atoms/Pill/Pill";

const SUCCESS = { tone: "success", icon: "checkmark" };
const APPEARANCES = {
  notSetUp: { tone: "secondary" },
  notPrinted: { tone: "secondary" },
  empty: { tone: "secondary" },
  ready: SUCCESS,
  printed: SUCCESS,
  stable: SUCCESS,
  printing: { tone: "info" },
  connecting: { tone: "info" },
  moving: { tone: "info" },
  waiting: { tone: "warning", icon: "time-outline" },
  silent: { tone: "warning" },
  outOfRange: { tone: "warning" },
  disconnected: { tone: "error" },
};

/** The `status` of a device, a print job or a scale reading. */
export default function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...APPEARANCES[status]} label={t(`devices.status.${status}`)} />;
}

import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { useRegister } from "../../../hooks/useRegister";
import { setStepSkipped } from "../../../state/support/checklist";
import { useScreenLinks } from "../useScreenLinks";
import { useStyles } from "./styles";

// A step opens the first of its screens that the role may use. Cashiers add products at Checkout.
const SCREEN_IDS = {
  product: ["newProduct", "checkout"],
  printer: ["receiptPrinter"],
  scale: ["scale"],
};
const STATE_ICONS = {
  pending: { name: "ellipse-outline", color: "secondary" },
  done: { name: "checkmark-circle", color: "success" },
  skipped: { name: "remove-circle-outline", color: "secondary" },
};

export default function ChecklistStep({ step, state }) {
  const { t } = useTranslation();
  const register = useRegister();
  const styles = useStyles();
  const { canOpenScreen, openScreen } = useScreenLinks();
  const isSkipped = state === "skipped";
  const title = t(`checklist.steps.${step}`);
  const skipReason = t(`checklist.skipReasons.${step}`);
  const skipLabel = t(isSkipped ? "common.undo" : "checklist.skip");

  return (
    <Row gap="xs" style={styles.step}>
      <Row isFlexible accessible aria-label={`${title}: ${t(`checklist.states.${state}`)}`}>
        <Icon {...STATE_ICONS[state]} />
        <AppText isFlexible color={isSkipped ? "secondary" : "text"}>
          {isSkipped ? skipReason : title}
        </AppText>
      </Row>
      {state !== "done" && (
        <Touchable
          aria-label={`${skipLabel}: ${skipReason}`}
          style={styles.target}
          onPress={() => setStepSkipped(register, step, !isSkipped)}
        >
          <AppText variant="label" color="secondary" align="center">
            {skipLabel}
          </AppText>
        </Touchable>
      )}
      {state === "pending" && (
        <Touchable
          aria-label={`${t("checklist.setUp")}: ${title}`}
          style={styles.target}
          onPress={() => openScreen(SCREEN_IDS[step].find(canOpenScreen))}
        >
          <Pill label={t("checklist.setUp")} />
        </Touchable>
      )}
    </Row>
  );
}

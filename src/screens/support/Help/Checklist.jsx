import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import Row from "../../../components/atoms/Row/Row";
import Touchable from "../../../components/atoms/Touchable/Touchable";
import { useIsKeyboardOpen } from "../../../hooks/useIsKeyboardOpen";
import { useChat, useChecklist } from "../../../hooks/useSupport";
import { useLayout } from "../../../theme";
import ChecklistStep from "./ChecklistStep";
import { useStyles } from "./styles";

export default function Checklist() {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const styles = useStyles();
  const steps = Object.entries(useChecklist());
  const hasMessages = useChat((chat) => chat.messages.length + chat.outbox.length > 0);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  if (isKeyboardOpen) return null;

  const doneCount = steps.filter(([, state]) => state !== "pending").length;
  const isDone = doneCount === steps.length;
  // A short screen has no room for both the steps and a conversation.
  const isExpanded = isExpandedByUser ?? !(isDone || (isShort && hasMessages));
  const title = t(isDone ? "checklist.doneTitle" : "checklist.title");

  return (
    <View style={styles.checklistArea}>
      <Card gap="none" padding={null} style={styles.checklist}>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.target}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        >
          <Row>
            {isDone && <Icon name="checkmark-circle" color="success" />}
            <AppText isFlexible variant="strong">
              {title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t("checklist.progress", { doneCount, stepCount: steps.length })}
            </AppText>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="secondary" />
          </Row>
        </Touchable>
        {isExpanded && (
          <>
            <ProgressBar progress={doneCount / steps.length} label={title} />
            <View style={styles.steps}>
              {steps.map(([step, state]) => (
                <ChecklistStep key={step} step={step} state={state} />
              ))}
            </View>
          </>
        )}
      </Card>
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { describeError } from "../../../i18n/errorText";

// Reading the same pages again cannot fix these.
const PHOTO_ERROR_CODES = ["note_blurred", "note_without_table"];

export default function RecognitionFailure({ intake, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();

  const [handleRetry, isRetrying] = useAction(async () => {
    await api.intakes.retryRecognition(intake.id);
    await onRetry();
  });
  const [handleRetake, isRetaking] = useAction(async () => {
    await api.intakes.discardIntake(intake.id);
    navigation.replace("NoteCapture");
  });
  const [handleDiscard, isDiscarding] = useConfirmedAction(
    {
      title: t("intakes.discardTitle"),
      message: t("intakes.discardPhotoMessage"),
      confirmLabel: t("intakes.discard"),
    },
    async () => {
      await api.intakes.discardIntake(intake.id);
      navigation.goBack();
    },
  );
  const canRetry = !PHOTO_ERROR_CODES.includes(intake.errorCode);
  const retakeAction = {
    icon: "camera-outline",
    label: t("intakes.retake"),
    isBusy: isRetaking,
    onPress: handleRetake,
  };

  return (
    <>
      <EmptyState
        icon="document-text-outline"
        tone="warning"
        title={t("intakes.failedTitle")}
        message={describeError(t, { code: intake.errorCode })}
        action={canRetry && { ...retakeAction, variant: "plain" }}
      >
        <Button
          isCompact
          variant="plain"
          label={t("intakes.discard")}
          isBusy={isDiscarding}
          onPress={handleDiscard}
        />
      </EmptyState>
      <FooterBar>
        <Button
          isCompact
          variant="secondary"
          label={t("intakes.enterByHand")}
          onPress={() => navigation.replace("IntakeEntry", { intakeId: intake.id })}
        />
        {canRetry ? (
          <Button
            icon="refresh"
            label={t("common.retry")}
            isBusy={isRetrying}
            onPress={handleRetry}
          />
        ) : (
          <Button {...retakeAction} />
        )}
      </FooterBar>
    </>
  );
}

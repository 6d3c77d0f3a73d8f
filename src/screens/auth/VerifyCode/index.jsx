import { modelName, osName } from "expo-device";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import TextField from "../../../components/atoms/TextField/TextField";
import { formatPhone } from "../../../domain/phones";
import { useAction } from "../../../hooks/useAction";
import { useServices, useSessionState } from "../../../hooks/useApp";
import AuthLayout from "../AuthLayout";
import RequestErrorBanner from "../RequestErrorBanner";
import { useStyles } from "../styles";
import StoreChoices from "./StoreChoices";
import { useCountdown } from "./useCountdown";

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export default function VerifyCodeScreen({ navigation, route }) {
  const { phone } = route.params;
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { api } = useServices();
  const session = useSessionState((state) => state);
  const [grant, setGrant] = useState(null);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);
  const isCodeInvalid = error?.code === "invalid_code";

  async function signIn(enteredCode) {
    const registerName = modelName ?? osName ?? "";
    const newGrant = await session.verifyCode({ phone, code: enteredCode, registerName });
    if (newGrant.storeChoices?.length > 1) setGrant(newGrant);
    else await session.startSession(newGrant);
  }

  const [verifyCode, isVerifying] = useAction((enteredCode) => signIn(enteredCode).catch(setError));
  const [handleResend, isResending] = useAction(() => {
    setError(null);
    setCode("");
    return api.auth
      .requestCode({ phone, language: i18n.language })
      .then(restartCountdown, setError);
  });

  function handleChange(text) {
    const digits = text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  if (grant) return <StoreChoices grant={grant} onCancel={navigation.goBack} />;

  const footer = (
    <>
      <Button
        label={t("auth.signIn")}
        isBusy={isVerifying}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <Row justify="space-between">
        <Button
          variant="plain"
          isCompact
          label={t("auth.changeNumber")}
          onPress={navigation.goBack}
        />
        <Button
          variant="plain"
          isCompact
          label={t(remainingSeconds > 0 ? "auth.resendIn" : "auth.resend", {
            seconds: remainingSeconds,
          })}
          isDisabled={remainingSeconds > 0}
          isBusy={isResending}
          onPress={handleResend}
        />
      </Row>
    </>
  );

  return (
    <AuthLayout
      title={t("auth.codeTitle")}
      message={t("auth.codeMessage", { phone: formatPhone(phone) })}
      footer={footer}
    >
      {error && !isCodeInvalid && <RequestErrorBanner error={error} />}
      <TextField
        autoFocus
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={isCodeInvalid ? t("errors.invalid_code") : undefined}
        onChangeText={handleChange}
        style={styles.codeInput}
      />
    </AuthLayout>
  );
}

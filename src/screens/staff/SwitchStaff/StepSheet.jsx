import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useNotices, useSessionState } from "../../../hooks/useApp";
import { useCurrentStaff, useRegister } from "../../../hooks/useRegister";
import { describeStaff } from "../../../i18n/staffText";
import PinSheet from "../PinSheet";
import ColleagueSignIn from "./ColleagueSignIn";
import NewPinSheet from "./NewPinSheet";

/** Shows one `step` of switching staff. `onStep` receives the next one, or null at the end. */
export default function StepSheet({ step, onStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useRegister();
  const { showToast } = useNotices();
  const { pins, startSession, switchStaff } = useSessionState((state) => state);
  const currentStaff = useCurrentStaff();
  const handleClose = () => onStep(null);

  async function handleNewPin(pin) {
    await pins.savePin(currentStaff.id, pin);
    showToast(t("staff.pinSaved"));
    onStep(step.nextStep);
  }

  async function handleSignedIn(grant, pin) {
    await startSession(grant);
    await pins.savePin(grant.staffId, pin);
    engine.requestSync();
    navigation.popToTop();
  }

  const handleCurrentPin = (pin) =>
    pins.verifyPin(currentStaff.id, pin).then(() => onStep({ name: "newPin" }));
  const handleUnlock = (pin) => switchStaff(step.staff, pin).then(() => navigation.popToTop());

  switch (step.name) {
    case "currentPin":
      return (
        <PinSheet title={t("staff.currentPin")} onPin={handleCurrentPin} onClose={handleClose} />
      );
    case "newPin":
      return (
        <NewPinSheet
          subtitle={t("staff.ownPinHint", { name: describeStaff(t, currentStaff) })}
          onChosen={handleNewPin}
          onClose={handleClose}
        />
      );
    case "unlock":
      return (
        <PinSheet
          title={t("staff.enterPin")}
          subtitle={describeStaff(t, step.staff)}
          onPin={handleUnlock}
          onClose={handleClose}
        />
      );
    default:
      return <ColleagueSignIn onSignedIn={handleSignedIn} onClose={handleClose} />;
  }
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { useAction } from "../../../hooks/useAction";
import { useSessionState } from "../../../hooks/useApp";
import { useCurrentStaff, useIsOnline } from "../../../hooks/useRegister";
import Screen from "../../shared/Screen";
import StaffRow from "../StaffRow";
import { useDeviceStaff } from "../useDeviceStaff";
import StepSheet from "./StepSheet";

export default function SwitchStaffScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pins = useSessionState((state) => state.pins);
  const currentStaff = useCurrentStaff();
  const colleagues = useDeviceStaff().filter((staff) => staff.id !== currentStaff.id);
  const [step, setStep] = useState(null);

  // Whoever hands the device over needs a PIN to get back in.
  const [startStep] = useAction(async (nextStep, stepAfterNewPin = nextStep) =>
    setStep(
      (await pins.hasPin(currentStaff.id))
        ? nextStep
        : { name: "newPin", nextStep: stepAfterNewPin },
    ),
  );

  return (
    <Screen>
      <ScrollBody>
        <Section title={t("staff.usingNow")}>
          <Card isList>
            <StaffRow staff={currentStaff} />
            <ListRow
              hasChevron
              icon="keypad-outline"
              title={t("staff.changePin")}
              onPress={() => startStep({ name: "currentPin" }, null)}
            />
          </Card>
        </Section>
        <Section title={t("staff.switchTo")}>
          <Card isList>
            {colleagues.map((staff) => (
              <StaffRow
                key={staff.id}
                hasChevron
                staff={staff}
                onPress={() => startStep({ name: "unlock", staff })}
              />
            ))}
            <ListRow
              hasChevron
              icon="person-add-outline"
              tone="success"
              title={t("staff.signInByPhone")}
              subtitle={t(isOnline ? "staff.signInHint" : "common.needsInternet")}
              isDisabled={!isOnline}
              onPress={() => startStep({ name: "signIn" })}
            />
          </Card>
        </Section>
      </ScrollBody>
      {step && <StepSheet key={step.name} step={step} onStep={setStep} />}
    </Screen>
  );
}

import { useState } from "react";

import Chip from "../../src/components/atoms/Chip/Chip";
import Row from "../../src/components/atoms/Row/Row";
import Section from "../../src/components/molecules/Section/Section";
import { useAction } from "../../src/hooks/useAction";
import { useServices, useSessionState } from "../../src/hooks/useApp";
import { DEMO_PHONES } from "../demoAccounts";

const ACCOUNT_LABELS = {
  owner: "Demo owner",
  cashier: "Demo cashier",
  clerk: "Demo clerk",
  emptyStore: "Empty store",
};

export default function AccountControls({ httpClient, onSignedIn }) {
  const { api } = useServices();
  const signIn = useSessionState((state) => state.signIn);
  const [codeLabel, setCodeLabel] = useState("Read the sign-in code");
  const readCode = async (phone) => (await httpClient.post("/dev/sign-in-code", { phone })).code;

  const [handleSignIn] = useAction(async (phone) => {
    await api.auth.requestCode({ phone });
    await signIn({ phone, code: await readCode(phone), registerName: "Development device" });
    onSignedIn();
  });
  const [handleReadCode] = useAction(async () => setCodeLabel((await readCode()) ?? "No new code"));

  return (
    <Section title="Sign in">
      <Row isWrapping gap="xs">
        {Object.entries(ACCOUNT_LABELS).map(([account, label]) => (
          <Chip key={account} label={label} onPress={() => handleSignIn(DEMO_PHONES[account])} />
        ))}
        <Chip icon="mail-outline" label={codeLabel} onPress={handleReadCode} />
      </Row>
    </Section>
  );
}

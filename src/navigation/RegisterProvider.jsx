import { QueryClientProvider } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import ErrorState from "../components/molecules/ErrorState/ErrorState";
import { useApp } from "../hooks/useApp";
import { useResource } from "../hooks/useResource";
import LaunchScreen from "../screens/auth/Launch";
import { RegisterContext } from "../state/contexts";
import { openRegister } from "../state/register";
import { resumeTopUp } from "../state/topUps";

const closeRegister = (register) => register.closeRegister();

/** Keeps the signed-in store open while it is mounted. */
export default function RegisterProvider({ children }) {
  const app = useApp();
  const openCurrentRegister = useCallback(() => openRegister(app), [app]);
  const { value: register, error, retry } = useResource(openCurrentRegister, closeRegister);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") register?.engine.requestSync();
    });
    return () => subscription.remove();
  }, [register]);

  useEffect(() => {
    if (register) resumeTopUp(register).catch(app.notices.getState().showError);
  }, [app, register]);

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!register) return <LaunchScreen />;
  return (
    <RegisterContext value={register}>
      <QueryClientProvider client={register.queryClient}>{children}</QueryClientProvider>
    </RegisterContext>
  );
}

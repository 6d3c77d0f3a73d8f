import "./i18n";

import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import EmptyState from "./components/molecules/EmptyState/EmptyState";
import ErrorBoundary from "./components/molecules/ErrorBoundary/ErrorBoundary";
import ErrorState from "./components/molecules/ErrorState/ErrorState";
import SheetStack from "./components/molecules/Sheet/SheetStack";
import { useResource } from "./hooks/useResource";
import PreferenceProvider from "./navigation/PreferenceProvider";
import RootNavigator from "./navigation/RootNavigator";
import NoticeHost from "./screens/shared/NoticeHost";
import { loadAppState } from "./state/appState";
import { AppContext } from "./state/contexts";
import { acquireInstanceLock } from "./storage/instanceLock";
import { loadFonts } from "./theme/fonts";

/** `services` come from the entry point. `children` float above every screen and sheet. */
export default function App({ services, children }) {
  const { t } = useTranslation();
  const [isOpenElsewhere, setIsOpenElsewhere] = useState(false);
  const startApp = useCallback(async () => {
    await Promise.all([loadFonts(), acquireInstanceLock(() => setIsOpenElsewhere(true))]);
    setIsOpenElsewhere(false);
    return loadAppState(services);
  }, [services]);
  const { value: app, error, retry } = useResource(startApp);

  useEffect(() => {
    if (app || error) hideAsync();
  }, [app, error]);

  const overlay = (
    <>
      {children}
      <NoticeHost />
    </>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {error && <ErrorState error={error} onRetry={retry} />}
        {isOpenElsewhere && (
          <EmptyState
            icon="browsers-outline"
            title={t("common.otherTabTitle")}
            message={t("common.otherTabMessage")}
          />
        )}
        {app && (
          <AppContext value={app}>
            <PreferenceProvider>
              <ErrorBoundary>
                <SheetStack overlay={overlay}>
                  <RootNavigator />
                </SheetStack>
              </ErrorBoundary>
            </PreferenceProvider>
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

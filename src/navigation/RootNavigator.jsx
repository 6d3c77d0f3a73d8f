import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSessionState } from "../hooks/useApp";
import { useStoreSettings, useSyncData } from "../hooks/useRegister";
import CreateStoreScreen from "../screens/auth/CreateStore";
import DownloadScreen from "../screens/auth/Download";
import SignInScreen from "../screens/auth/SignIn";
import VerifyCodeScreen from "../screens/auth/VerifyCode";
import RegisterProvider from "./RegisterProvider";
import StoreNavigator from "./StoreNavigator";
import ThemedContainer from "./ThemedContainer";

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
  const storeId = useSessionState((state) => state.session?.storeId);
  if (storeId) {
    return (
      <RegisterProvider key={storeId}>
        <SignedInFlow />
      </RegisterProvider>
    );
  }
  return (
    <ThemedContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}

function SignedInFlow() {
  const isDownloaded = useSyncData((data) => data.isDownloaded);
  const store = useStoreSettings();
  if (!isDownloaded) return <DownloadScreen />;
  return store.isSetUp ? <StoreNavigator /> : <CreateStoreScreen />;
}

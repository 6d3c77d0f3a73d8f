import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createHttpClient } from "./src/api/client";
import App from "./src/App";
import { createServices } from "./src/createServices";
import { cacheRelease } from "./src/storage/releaseCache";

const services = createServices(createHttpClient(Constants.expoConfig.extra.apiUrl));

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
cacheRelease();

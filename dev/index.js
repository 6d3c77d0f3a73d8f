import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createHttpClient } from "../src/api/client";
import App from "../src/App";
import { createServices } from "../src/createServices";
import { i18n } from "../src/i18n";
import DevicePanel from "./DevicePanel";
import { createFakeHardware } from "./fakes/hardware";
import { createNetworkSwitch } from "./fakes/networkSwitch";

// A phone reaches the API on the computer that serves its bundle. Browser tests set the global.
const host = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";
const httpClient = createHttpClient(globalThis.AWNING_API_URL ?? `http://${host}:8000`);

const realServices = createServices(httpClient);
const services = {
  ...realServices,
  ...createFakeHardware(realServices.clock),
  network: createNetworkSwitch(realServices.network, httpClient),
};

// Browser tests drive the language and the stand-ins through this.
globalThis.awningDev = { i18n, services };

registerRootComponent(() => (
  <App services={services}>
    <DevicePanel httpClient={httpClient} />
  </App>
));

import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { createApi } from "./api";
import { createAiService } from "./api/ai";
import { createHardwareServices } from "./hardware/createHardwareServices";
import { network } from "./hardware/network";
import { documents } from "./hardware/printers/documents";
import { createScanner } from "./hardware/scanner/scanner";
import { transports } from "./hardware/transports";
import { i18n } from "./i18n";
import { tokenStorage } from "./storage/tokenStorage";

/** Builds the real services of `App` on an HTTP client. Only the entry points call this. */
export function createServices(httpClient) {
  const api = createApi(httpClient);
  const clock = { now: Date.now };
  return {
    api,
    catalog: { lookup: api.catalog.lookUpBarcode },
    payments: {
      charge: api.payments.createCharge,
      query: api.payments.queryCharge,
      cancel: api.payments.cancelCharge,
    },
    ai: createAiService(api),
    storage: createAsyncStorage("awning"),
    tokenStorage,
    network,
    scanner: createScanner(),
    ...createHardwareServices(transports, clock),
    documents,
    i18n,
    clock,
  };
}

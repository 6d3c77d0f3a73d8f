import { io } from "socket.io-client";

import { createAuthApi } from "./auth";
import { createCatalogApi } from "./catalog";
import { buildAuthHeaders } from "./client";
import { createImagesApi } from "./images";
import { createMembersApi } from "./members";
import { createPaymentsApi } from "./payments";
import { createProductsApi } from "./products";
import { createSalesApi } from "./sales";
import { createImportsApi } from "./imports";
import { createInventoryApi } from "./inventory";
import { createIntakesApi } from "./intakes";
import { createAlertsApi } from "./alerts";
import { createSupportApi } from "./support";
import { createReportsApi } from "./reports";
import { createPostersApi } from "./posters";
import { createPlansApi } from "./plans";
import { createStaffApi } from "./staff";
import { createShiftsApi } from "./shifts";
import { createSyncApi } from "./sync";

export function createApi(client) {
  return {
    setToken: (token) => Object.assign(client.defaults.headers.common, buildAuthHeaders(token)),
    /** `getToken` is called for every connection attempt. */
    connectSocket: (getToken) =>
      io(client.defaults.baseURL || "/", {
        transports: ["websocket"],
        forceNew: true,
        auth: async (send) => send({ token: await getToken() }),
      }),
    auth: createAuthApi(client),
    catalog: createCatalogApi(client),
    images: createImagesApi(client),
    members: createMembersApi(client),
    payments: createPaymentsApi(client),
    products: createProductsApi(client),
    sales: createSalesApi(client),
    imports: createImportsApi(client),
    inventory: createInventoryApi(client),
    intakes: createIntakesApi(client),
    alerts: createAlertsApi(client),
    support: createSupportApi(client),
    reports: createReportsApi(client),
    posters: createPostersApi(client),
    plans: createPlansApi(client),
    staff: createStaffApi(client),
    shifts: createShiftsApi(client),
    sync: createSyncApi(client),
  };
}

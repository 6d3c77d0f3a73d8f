import { io } from "socket.io-client";

import { createAlertsApi } from "./alerts";
import { createAuthApi } from "./auth";
import { createCatalogApi } from "./catalog";
import { buildAuthHeaders } from "./client";
import { createImagesApi } from "./images";
import { createImportsApi } from "./imports";
import { createIntakesApi } from "./intakes";
import { createInventoryApi } from "./inventory";
import { createMembersApi } from "./members";
import { createPaymentsApi } from "./payments";
import { createPlansApi } from "./plans";
import { createPostersApi } from "./posters";
import { createProductsApi } from "./products";
import { createReportsApi } from "./reports";
import { createSalesApi } from "./sales";
import { createShiftsApi } from "./shifts";
import { createStaffApi } from "./staff";
import { createSupportApi } from "./support";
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

import { v4 as generateId } from "uuid";

import { AppError } from "../../src/domain/errors";
import { createEmptyRecords } from "../../src/storage/collections";
import { projectOperations } from "../../src/sync/projections";
import { createFakeSignIn } from "./signIn";
import { createFakeSupport } from "./support";

const NEW_STORE = {
  isSetUp: false,
  firstSaleAt: null,
  name: "",
  category: "",
  openedOn: null,
  currency: "USD",
  currencyDecimals: 2,
  timeZone: "UTC",
  country: "US",
  receiptHeader: "",
  receiptFooter: "",
  feeRate: 0.0025,
  isTaxIncluded: true,
  cashRoundingIncrement: 1,
  cashierDiscountLimitPct: 10,
  pointsPerCurrencyUnit: 1,
  isRedemptionEnabled: true,
  redemptionPointsPerCurrencyUnit: 100,
  topUpRules: [],
  slowMovingDays: 30,
  leadDays: 7,
  coverDays: 7,
  scaleLabelLayout: null,
};

/**
 * An in-memory server for one store. It applies operations with the app's own projections and
 * computes no report; a test supplies any other endpoint that it needs.
 */
export function createFakeServer(clock) {
  const storeId = generateId();
  const signIn = createFakeSignIn(clock);
  const support = createFakeSupport(clock, (token) => getSession(token).staffId);
  const socketListeners = [];
  const sessionsByToken = new Map();
  const staffIdsByPhone = new Map();
  const registerIds = new Set();
  const resultsById = new Map();
  // Every state that the records have had; a cursor is an index into this list.
  const snapshots = [createEmptyRecords()];

  const server = {
    storeId,
    isReachable: true,
    catalogItems: [],
    appliedOperations: [],
    /** A test replaces this to refuse operations, by returning an error code. */
    findRefusalCode: () => null,
    readCode: signIn.readCode,
    listRecords: (name) => [...snapshots.at(-1)[name].values()],
    putRecords,
    support,
    emitSocketEvent,
    revokeTokens: () => sessionsByToken.clear(),
    createApi,
  };
  putRecords("stores", [{ ...NEW_STORE, id: storeId }]);

  function putRecords(name, records) {
    const entries = [...server.listRecords(name), ...records].map((record) => [record.id, record]);
    snapshots.push({ ...snapshots.at(-1), [name]: new Map(entries) });
  }

  function emitSocketEvent(eventName, body) {
    for (const { name, listener } of socketListeners) if (name === eventName) listener(body);
  }

  function verifyCode({ phone, code, registerId }) {
    signIn.consumeCode(phone, code);
    if (!staffIdsByPhone.has(phone)) {
      staffIdsByPhone.set(phone, generateId());
      putRecords("staffMembers", [
        { id: staffIdsByPhone.get(phone), name: "", role: "owner", active: true },
      ]);
    }
    const { id: staffId, role } = snapshots.at(-1).staffMembers.get(staffIdsByPhone.get(phone));
    const registerNumber = [...registerIds.add(registerId)].indexOf(registerId) + 1;
    const session = { token: generateId(), storeId, staffId, role, registerId, registerNumber };
    sessionsByToken.set(session.token, session);
    return session;
  }

  function getSession(token) {
    if (sessionsByToken.has(token)) return sessionsByToken.get(token);
    throw new AppError("unauthorized", "token is unknown", { status: 401 });
  }

  function applyOperation(operation, registerId) {
    const code = server.findRefusalCode(operation);
    if (code)
      return { outcome: "rejected", error: { status: 409, code, message: code, details: {} } };
    snapshots.push(projectOperations(snapshots.at(-1), [operation], registerId));
    server.appliedOperations.push(operation);
    return { outcome: "applied", error: null };
  }

  function pushOperations({ operations }, token) {
    const { registerId } = getSession(token);
    for (const operation of operations) {
      if (!resultsById.has(operation.id))
        resultsById.set(operation.id, applyOperation(operation, registerId));
    }
    return { results: operations.map(({ id }) => ({ id, ...resultsById.get(id) })) };
  }

  function pullChanges(cursor, token) {
    getSession(token);
    const page = { records: {}, deletedIds: {}, remainingCount: 0, hasPaymentGateway: true };
    for (const [name, current] of Object.entries(snapshots.at(-1))) {
      const previous = snapshots[Number(cursor)][name];
      const changed = [...current.values()].filter((record) => previous.get(record.id) !== record);
      if (changed.length > 0) page.records[name] = changed;
      page.deletedIds[name] = [...previous.keys()].filter((id) => !current.has(id));
    }
    return {
      ...page,
      cursor: String(snapshots.length - 1),
      serverTime: new Date(clock.now()).toISOString(),
    };
  }

  function createEndpoint(handleRequest) {
    return async (...args) => {
      if (!server.isReachable) throw new AppError("network_error", "server is unreachable");
      return handleRequest(...args);
    };
  }

  function createApi() {
    const findCatalogItem = (barcode) =>
      server.catalogItems.find((item) => item.barcode === barcode) ?? null;
    return {
      setToken() {},
      connectSocket: () => ({
        connected: false,
        on: (name, listener) => socketListeners.push({ name, listener }),
        off() {},
        emit() {},
        connect() {},
        disconnect() {},
      }),
      auth: {
        requestCode: createEndpoint(({ phone }) => signIn.issueCode(phone)),
        verifyCode: createEndpoint(verifyCode),
        signOut: createEndpoint(() => {}),
      },
      sync: {
        pushOperations: createEndpoint(pushOperations),
        pullChanges: createEndpoint(pullChanges),
      },
      support: {
        listMessages: createEndpoint(support.listMessages),
        sendMessage: createEndpoint(support.sendMessage),
        reportActivity: createEndpoint(support.reportActivity),
      },
      catalog: { lookUpBarcode: createEndpoint(findCatalogItem) },
      images: { getImageSource: (imageId) => ({ uri: `image:${imageId}` }) },
      // Nothing expires here, so the device already holds every sale.
      sales: { listSales: createEndpoint(() => []) },
    };
  }

  return server;
}

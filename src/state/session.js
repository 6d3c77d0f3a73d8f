import { v4 as generateId } from "uuid";
import { createStore } from "zustand/vanilla";

import { createPinStorage } from "../storage/pins";

const SESSION_KEY = "session";
const REGISTER_ID_KEY = "registerId";

const getTokenKey = (staffId) => `token.${staffId}`;

/**
 * `session` is `{storeId, staffId, role, registerId, registerNumber, staffIds}`, or null when
 * signed out. `staffIds` are all who have signed in to the store on this device.
 */
export async function loadSessionStore({ api, tokenStorage, clock }, deviceStorage) {
  const saveValues = (values) =>
    deviceStorage.runExclusive(() => deviceStorage.writeValues(values));
  const savedSession = await deviceStorage.readValue(SESSION_KEY);
  const savedToken =
    savedSession && (await tokenStorage.getItem(getTokenKey(savedSession.staffId)));
  if (savedToken) api.setToken(savedToken);

  // The id is valid only while both copies agree. A phone backup restores only the first, and a
  // reinstall keeps only the second; either would repeat this register's sale numbers.
  async function getRegisterId() {
    const savedId = await deviceStorage.readValue(REGISTER_ID_KEY);
    if (savedId && savedId === (await tokenStorage.getItem(REGISTER_ID_KEY))) return savedId;
    const registerId = generateId();
    await tokenStorage.setItem(REGISTER_ID_KEY, registerId);
    await saveValues({ [REGISTER_ID_KEY]: registerId });
    return registerId;
  }

  const pins = createPinStorage(tokenStorage, clock);
  const getSession = () => store.getState().session;
  const getToken = (staffId = getSession()?.staffId) => tokenStorage.getItem(getTokenKey(staffId));

  async function activateSession(session) {
    const token = await getToken(session.staffId);
    await saveValues({ [SESSION_KEY]: session });
    api.setToken(token);
    store.setState({ session, isExpired: false });
  }

  /** Exchanges `credentials`, `{phone, code, registerName, storeId}`, for the server's grant. */
  async function verifyCode(credentials) {
    return api.auth.verifyCode({ ...credentials, registerId: await getRegisterId() });
  }

  /** Makes a grant's staff member the current one. Signing in resets that member's PIN. */
  async function startSession({ token, storeChoices, ...session }) {
    const previousSession = await deviceStorage.readValue(SESSION_KEY);
    const colleagueIds =
      previousSession?.storeId === session.storeId ? previousSession.staffIds : [];
    await tokenStorage.setItem(getTokenKey(session.staffId), token);
    await pins.removePin(session.staffId);
    await activateSession({
      ...session,
      staffIds: [...new Set([...colleagueIds, session.staffId])],
    });
  }

  async function switchStaff({ id: staffId, role }, pin) {
    await pins.verifyPin(staffId, pin);
    await activateSession({ ...getSession(), staffId, role });
  }

  /** Forgets the tokens and PINs of `staffIds`. The local copy, with its outbox, stays. */
  async function endSession({ isExpired, staffIds = getSession() ? [getSession().staffId] : [] }) {
    store.setState({ session: null, isExpired });
    for (const staffId of staffIds) {
      await tokenStorage.removeItem(getTokenKey(staffId));
      await pins.removePin(staffId);
    }
  }

  const store = createStore(() => ({
    session: savedToken ? savedSession : null,
    isExpired: false,
    pins,
    getToken,
    verifyCode,
    startSession,
    signIn: (credentials) => verifyCode(credentials).then(startSession),
    switchStaff,
    endSession,
  }));
  return store;
}

import { v4 as generateId } from "uuid";
import { createStore } from "zustand/vanilla";

const SESSION_KEY = "session";
const REGISTER_ID_KEY = "registerId";

const getTokenKey = (staffId) => `token.${staffId}`;

/** `session` is `{storeId, staffId, role, registerId, registerNumber}`, or null when signed out. */
export async function loadSessionStore({ api, tokenStorage }, deviceStorage) {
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

  return createStore((set, get) => ({
    session: savedToken ? savedSession : null,
    isExpired: false,

    getToken: (staffId = get().session?.staffId) => tokenStorage.getItem(getTokenKey(staffId)),

    /** `credentials` is `{phone, code, registerName}`. */
    async signIn(credentials) {
      const registerId = await getRegisterId();
      const { token, ...session } = await api.auth.verifyCode({ ...credentials, registerId });
      await tokenStorage.setItem(getTokenKey(session.staffId), token);
      await saveValues({ [SESSION_KEY]: session });
      api.setToken(token);
      set({ session, isExpired: false });
    },

    /** Forgets the token. The store's local copy, with its outbox, stays for the next sign-in. */
    async endSession({ isExpired }) {
      const { session } = get();
      if (!session) return;
      set({ session: null, isExpired });
      await tokenStorage.removeItem(getTokenKey(session.staffId));
    },
  }));
}

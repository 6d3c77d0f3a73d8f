import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/** Browsers have no keystore, so secrets live in an IndexedDB database of this origin. */
export const tokenStorage = createAsyncStorage("awning-tokens");

import { createContext } from "react";

/** The result of `loadAppState`. */
export const AppContext = createContext(null);

/** The result of `openRegister`; null while nobody is signed in. */
export const RegisterContext = createContext(null);

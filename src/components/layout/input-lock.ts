import { createContext, useContext } from 'react';

/** True inside a screen, sheet or dialog whose call is running. Its controls and fields then take no input. */
export const InputLockContext = createContext(false);

export const useIsInputLocked = () => useContext(InputLockContext);

import { createContext } from 'react';

/**
 * Receives a call for each edit and each press. The on-screen keyboard and screen readers produce
 * no touch event in the app.
 */
export const InputListenerContext = createContext<(() => void) | null>(null);

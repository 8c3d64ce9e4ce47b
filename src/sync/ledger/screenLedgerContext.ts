import { createContext } from 'react';

import type { Ledger } from './ledger';

/** The version of the ledger that the enclosing screen shows. Null outside a screen. */
export const ScreenLedgerContext = createContext<Ledger | null>(null);

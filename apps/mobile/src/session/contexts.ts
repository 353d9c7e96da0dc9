import type { Session, SessionManager } from '@spinehound/sync';
import { createContext } from 'react';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

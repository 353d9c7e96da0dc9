export type SessionServices = object;

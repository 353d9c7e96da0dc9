export { getApiErrorCode, type SyncFailure } from './api/errors';
export { createSingleInstanceCoordinator } from './createSingleInstanceCoordinator';
export { SyncLoop, type SyncOperations } from './engine/SyncLoop';
export * from './platform';
export type { Rejection } from './replica/format';
export type { CapacityState, Deactivation } from './session/deriveCapacity';
export type { Session, SessionState, SyncStatus } from './session/Session';
export { SessionManager } from './session/SessionManager';
export type { SignOutReason } from './session/TokenAuthorizer';

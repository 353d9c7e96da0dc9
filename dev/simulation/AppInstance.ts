import {
  SessionManager,
  type Session,
  type SessionState,
  type SyncEnvironment,
} from '@spinehound/sync';
import type { MemoryDevice } from './MemoryDevice';

/** One run of the real sync client, as a phone app or a browser tab. */
export class AppInstance {
  readonly manager: SessionManager;
  isKilled = false;
  private remainingWriteCount = Infinity;

  constructor(
    readonly device: MemoryDevice,
    httpConfig: SyncEnvironment['httpConfig'],
  ) {
    const platform = device.createPlatform(() => {
      if (this.remainingWriteCount === 0) this.kill();
      if (this.isKilled) throw new Error('The app has been killed.');
      this.remainingWriteCount -= 1;
    });
    this.manager = new SessionManager({ ...platform, httpConfig });
  }

  get session(): Session {
    const { session } = this.manager.state.getState();
    if (!session) throw new Error('The app is signed out.');
    return session;
  }

  get state(): SessionState {
    return this.session.state.getState();
  }

  kill(): void {
    this.isKilled = true;
    this.manager.closeSession();
  }

  /** Lets `writeCount` more storage writes succeed, and kills the app just before the next. */
  killAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }
}

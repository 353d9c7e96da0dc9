import { getApiErrorCode, type Session } from '@spinehound/sync';
import { spinesResponseSchema, type SpineRead } from '@spinehound/types';
import { Semaphore } from 'async-mutex';
import { isAxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Photo, PickedPhoto } from '../../services/photo';

/** One photo uploads while the server reads another. */
const MAX_CONCURRENT_PHOTOS = 2;
/** Covers a slow upload and the wait in the server's queue. */
const READ_TIMEOUT_MS = 120_000;

export type PhotoFailure = 'unreadable' | 'busy' | 'rateLimited' | 'unreachable' | 'server';

export interface PhotoState {
  status: 'pending' | 'read' | 'failed';
  /** Set once the file has been loaded. */
  photo?: Photo;
  reads: readonly SpineRead[];
  failure?: PhotoFailure;
}

const FAILURES_BY_ERROR_CODE: Partial<Record<string, PhotoFailure>> = {
  invalid_image: 'unreadable',
  image_too_large: 'unreadable',
  body_too_large: 'unreadable',
  queue_full: 'busy',
  rate_limited: 'rateLimited',
};

function classifyRequestFailure(error: unknown): PhotoFailure {
  if (isAxiosError(error) && !error.response) return 'unreachable';
  return FAILURES_BY_ERROR_CODE[getApiErrorCode(error) ?? ''] ?? 'server';
}

/** Sends the photos of one scan to the server's reader. Each succeeds or fails on its own. */
export class PhotoBatch {
  readonly id: string;
  readonly state: StoreApi<{ photos: readonly PhotoState[] }>;
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_PHOTOS);
  private readonly abortController = new AbortController();

  constructor(
    private readonly pickedPhotos: readonly PickedPhoto[],
    private readonly session: Pick<Session, 'api' | 'flush' | 'createId'>,
  ) {
    this.id = session.createId();
    const photos = pickedPhotos.map((): PhotoState => ({ status: 'pending', reads: [] }));
    this.state = createStore<{ photos: readonly PhotoState[] }>(() => ({ photos }));
  }

  /** Reads the photos at `indexes`, or all of them. Never rejects: `state` holds each failure. */
  async readPhotos(indexes = [...this.pickedPhotos.keys()]): Promise<void> {
    for (const index of indexes) this.updatePhoto(index, { status: 'pending', failure: undefined });
    // The server's active titles are only hints to its reader, so a failed flush stops nothing.
    await this.session.flush().catch(() => {});
    await Promise.all(
      indexes.map((index) => this.semaphore.runExclusive(() => this.readPhoto(index))),
    );
  }

  /** Aborts the requests in flight, and sends no more. */
  abort(): void {
    this.abortController.abort();
  }

  private async readPhoto(index: number): Promise<void> {
    const { signal } = this.abortController;
    if (signal.aborted) return;

    const photo = await this.pickedPhotos[index]?.load().catch(() => undefined);
    if (!photo) return this.updatePhoto(index, { status: 'failed', failure: 'unreadable' });
    this.updatePhoto(index, { photo });

    try {
      const response = await this.session.api.post('/vision/spines', photo.blob, {
        // A phone's blob can lack a type. The server takes the format from the bytes.
        headers: { 'Content-Type': photo.blob.type || 'application/octet-stream' },
        timeout: READ_TIMEOUT_MS,
        signal,
      });
      this.updatePhoto(index, { status: 'read', reads: spinesResponseSchema.parse(response.data) });
    } catch (error) {
      this.updatePhoto(index, { status: 'failed', failure: classifyRequestFailure(error) });
    }
  }

  private updatePhoto(updatedIndex: number, update: Partial<PhotoState>): void {
    this.state.setState(({ photos }) => ({
      photos: photos.map((state, index) =>
        index === updatedIndex ? { ...state, ...update } : state,
      ),
    }));
  }
}

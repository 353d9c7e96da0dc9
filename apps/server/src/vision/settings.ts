import { availableParallelism } from 'node:os';
import { z } from 'zod';

/** A worker runs two threads. The other two cores keep the API and PostgreSQL responsive. */
const CORES_PER_WORKER = 4;
/** Each worker holds its own copy of the models, so memory limits the default on large hosts. */
const MAX_DEFAULT_WORKER_COUNT = 4;
const defaultWorkerCount = Math.min(
  Math.ceil(availableParallelism() / CORES_PER_WORKER),
  MAX_DEFAULT_WORKER_COUNT,
);

export const visionSettingsShape = {
  VISION_MODEL_DIRECTORY: z.string().optional(),
  VISION_WORKER_COUNT: z.coerce.number().int().min(1).default(defaultWorkerCount),
  VISION_QUEUE_SIZE: z.coerce.number().int().min(1).default(20),
  VISION_PHOTOS_PER_HOUR: z.coerce.number().int().min(1).default(300),
};

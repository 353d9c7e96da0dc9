import { z } from 'zod';

const nextAdSchema = z.object({ durationSeconds: z.number() }).nullable();

/** Resolves to null when the network has no ad or cannot be reached. */
export async function fetchNextAd(apiUrl: string): Promise<z.infer<typeof nextAdSchema>> {
  try {
    const response = await fetch(`${apiUrl}/dev/ads/next`);
    return nextAdSchema.parse(await response.json());
  } catch {
    return null;
  }
}

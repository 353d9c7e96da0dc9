import type { SharingServices } from '@spinehound/mobile/Services';

async function sendLink(link: ShareData): Promise<void> {
  try {
    await navigator.share(link);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

export function createSharingServices(): SharingServices {
  return {
    // Async, so that it rejects on an insecure origin, where `navigator.clipboard` is undefined.
    copyText: async (text) => navigator.clipboard.writeText(text),
    sendLink: 'share' in navigator ? sendLink : undefined,
  };
}

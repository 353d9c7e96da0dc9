import { create } from 'zustand';

const MAX_VISIBLE_TOASTS = 3;
const BASE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
const DURATION_PER_CHARACTER_MS = 40;

export interface Toast {
  message: string;
  tone?: 'neutral' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface QueuedToast extends Toast {
  id: number;
}

export const useToastQueue = create<{ toasts: QueuedToast[] }>(() => ({ toasts: [] }));

let nextToastId = 0;

/** Shows `toast`, replacing a visible one that has the same message. */
export function showToast(toast: Toast): void {
  const id = nextToastId++;
  useToastQueue.setState(({ toasts }) => {
    const otherToasts = toasts.filter(({ message }) => message !== toast.message);
    return { toasts: [...otherToasts, { ...toast, id }].slice(-MAX_VISIBLE_TOASTS) };
  });
  const baseDurationMs = toast.action ? ACTION_DURATION_MS : BASE_DURATION_MS;
  setTimeout(
    () => dismissToast(id),
    baseDurationMs + toast.message.length * DURATION_PER_CHARACTER_MS,
  );
}

export function dismissToast(id: number): void {
  useToastQueue.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function dismissAllToasts(): void {
  useToastQueue.setState({ toasts: [] });
}

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './global.css';
import { suppressClicksAfterSwipe } from './suppressClicksAfterSwipe';

const SPACE_ACTIVATED_ROLES = ['switch', 'checkbox', 'radio', 'tab'];

/** react-native-web activates only buttons with Space, but ARIA expects it of these roles too. */
function activateControlOnSpace(event: KeyboardEvent): void {
  const { target } = event;
  if (event.key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!SPACE_ACTIVATED_ROLES.includes(target.role ?? '')) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

export function mountApp(app: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no #root element.');
  document.addEventListener('keydown', activateControlOnSpace);
  suppressClicksAfterSwipe();
  createRoot(container).render(app);
}

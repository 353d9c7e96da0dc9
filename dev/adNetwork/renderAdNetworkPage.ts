import { html } from 'hono/html';
import { renderDevPage } from '../server/renderDevPage';
import {
  adModeSchema,
  CALLBACK_DELAY_MS,
  REPEAT_COUNT,
  type AdMode,
  type AdNetwork,
} from './AdNetwork';

const MODE_LABELS: Record<AdMode, string> = {
  grant: 'Grant: send the callback at once',
  refuse: 'Refuse: no reward ads or banners',
  delay: `Delay: send it after ${CALLBACK_DELAY_MS / 1000} seconds`,
  repeat: `Repeat: send it ${REPEAT_COUNT} times`,
  drop: 'Drop: never send it',
};

export function renderAdNetworkPage(network: AdNetwork) {
  const options = adModeSchema.options.map(
    (mode) =>
      html`<option value="${mode}" ${mode === network.mode ? 'selected' : ''}>
        ${MODE_LABELS[mode]}
      </option>`,
  );
  const deliveries = network.deliveries.map(
    ({ sentAt, status }) => html`<p>${sentAt.toISOString()}: the server answered ${status}</p>`,
  );
  return renderDevPage(
    'Ad network',
    html`<p>
        When an ad finishes, this network signs a callback in AdMob's format and sends it to the
        production verifier.
      </p>
      <form method="post">
        <label for="mode">Behaviour</label>
        <select id="mode" name="mode">
          ${options}
        </select>
        <button>Apply</button>
      </form>
      <p role="status">Current behaviour: ${network.mode}</p>
      <h2>Recent callbacks</h2>
      ${deliveries.length > 0 ? deliveries : html`<p>None yet.</p>`}`,
  );
}

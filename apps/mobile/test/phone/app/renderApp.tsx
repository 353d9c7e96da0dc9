import './mockNativeModules';
import { randomUUID } from 'node:crypto';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Dimensions } from 'react-native';
import { entries as keychainEntries } from 'react-native-keychain';
import { InMemoryApi } from '../../../../../test/support/InMemoryApi';
import { createPhoneServices } from '../../../native/createPhoneServices';
import { App } from '../../../src/App';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 10_000 });
jest.useFakeTimers();
afterEach(() => keychainEntries.clear());

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillInput(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the app with the phone's real adapters, over mocked native modules. */
export function renderApp(serviceOverrides = {}) {
  const services = {
    ...createPhoneServices('https://spinehound.example'),
    // ONNX Runtime cannot run in Jest, so by default the reader never finishes loading.
    loadScanner: () => new Promise(() => {}),
    ...serviceOverrides,
  };
  render(<App services={services} />);
}

/** Signs in to an account that holds `books`, and resolves on the synced Book List. */
export async function renderSignedInApp(books = [], serviceOverrides = {}) {
  const api = new InMemoryApi();
  const updatedAt = new Date().toISOString();
  api.applyEdits(
    books.map((fields) => ({ entity: 'wantedBook', entityId: randomUUID(), updatedAt, fields })),
  );
  axios.defaults.adapter = api.adapter;

  renderApp(serviceOverrides);
  await fillInput('E-mail', api.account.email);
  await fillInput('Password', 'any-password');
  await pressControl('button', 'Sign in');
  await screen.findByText(books[0]?.title ?? "Add the books you're hunting for");
  return api;
}

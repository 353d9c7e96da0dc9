import { fillInput, pressControl, renderApp, renderSignedInApp } from './renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';
import Share from 'react-native-share';

const DUNE = { title: 'Dune', active: true };

it('hides the splash screen on Sign-in', async () => {
  renderApp();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(BootSplash.hide).toHaveBeenCalled();
});

it('sends an added book to the server', async () => {
  const api = await renderSignedInApp([DUNE]);
  await pressControl('button', 'Add a book');
  await fillInput('Title', 'Emma');
  await pressControl('button', 'Save');
  await waitFor(() =>
    expect(api.listRows().map((row) => row.fields.title)).toEqual(['Dune', 'Emma']),
  );
});

it('opens the stored list after a restart with no network', async () => {
  const api = await renderSignedInApp([DUNE]);
  screen.unmount();
  api.failureMode = 'offline';
  renderApp();
  expect(await screen.findByRole('switch', { name: 'Search for Dune' })).toBeChecked();
});

it('opens the Limit sheet for a fourth book', async () => {
  const activeBooks = ['Dune', 'Emma', 'Ulysses'].map((title) => ({ title, active: true }));
  await renderSignedInApp([...activeBooks, { title: 'Walden', active: false }]);
  await pressControl('switch', 'Search for Walden');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

it('exports the list through the share sheet', async () => {
  await renderSignedInApp([DUNE]);
  await pressControl('button', 'List options');
  await pressControl('button', /Export/);
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ type: 'text/csv' })),
  );
});

it('opens a new library', async () => {
  await renderSignedInApp();
  await pressControl('tab', 'Libraries');
  await pressControl('button', 'Create your first library');
  await fillInput('Library name', 'Home');
  await pressControl('button', 'Create library');
  expect(await screen.findByText('No shelves yet')).toBeOnTheScreen();
});

it('returns to Sign-in after signing out', async () => {
  await renderSignedInApp();
  await pressControl('tab', 'Account');
  await pressControl('button', 'Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('when a screen throws', () => {
  const error = new Error('The camera view failed to render.');
  const reportError = jest.fn();

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function CameraView() {
      throw error;
    }
    await renderSignedInApp([DUNE], { CameraView, reportError });
    await pressControl('tab', 'Scan');
    await screen.findByText('Something went wrong');
  });
  afterEach(() => console.error.mockRestore());

  it('reports the error', () => {
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('restarts on the Book List', async () => {
    await pressControl('button', 'Restart Spinehound');
    expect(await screen.findByText('Searching 1 of 3')).toBeOnTheScreen();
  });
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { renderApp } from '../support/renderApp';

const isSheetVisible = () => screen.UNSAFE_getByType(Modal).props.visible;

beforeEach(async () => {
  await renderApp('/settings');
  fireEvent.press(await screen.findByText('天氣城市'));
  await act(async () => router.push('/day/2027-01-15'));
});

it('hides an open sheet when a notification pushes another screen', () => {
  expect(isSheetVisible()).toBe(false);
});

it('shows the sheet again after Back', async () => {
  await act(async () => router.back());
  expect(isSheetVisible()).toBe(true);
});

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { changeSettings } from '@/stores/settings';
import { renderApp } from '../support/renderApp';

it('announces a form error to the screen reader', async () => {
  await renderApp('/profile/new');
  const saveButton = await screen.findByText('儲存');

  await act(async () => fireEvent.press(saveButton));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('請輸入稱呼。');
});

it('announces nothing from an inactive tab', async () => {
  await renderApp('/search');
  await screen.findByText('大小月');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: '更多' })));
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await act(async () => changeSettings({ language: 'en' }));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('selects the next option of a menu on a VoiceOver increment', async () => {
  await renderApp('/convert', { now: '2024-02-10T10:00:00' });
  const dayMenu = await screen.findByRole('adjustable', { value: { text: '初一' } });

  fireEvent(dayMenu, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getAllByText('2024年2月11日')).not.toHaveLength(0);
});

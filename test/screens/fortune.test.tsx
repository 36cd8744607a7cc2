import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderHook, screen } from 'expo-router/testing-library';
import { useClashedPeople } from '@/hooks/useClashedPeople';
import { dayRecord } from '@/lib/almanac';
import { profilesStore } from '@/stores/profiles';
import { renderApp } from '../support/renderApp';

const ME = {
  id: 'me',
  label: '我',
  birthSolar: '1990-05-20',
  hourBranch: 0,
  lateZi: true,
  sex: 'male',
  createdAt: '2026-01-01T00:00:00Z',
} as const;

const press = (name: string) => act(async () => fireEvent.press(screen.getByText(name)));

beforeEach(() => profilesStore.update(() => ({ profiles: [ME] })));

it('changes only what was edited, also after a look at the lunar date', async () => {
  await renderApp('/profile/me/edit');
  fireEvent.changeText(await screen.findByLabelText('稱呼'), ' 爸爸 ');
  await press('農曆');
  expect(screen.getByText('國曆1990年5月20日，屬馬')).toBeOnTheScreen();
  await press('儲存');
  expect(profilesStore.getState().value.profiles).toEqual([{ ...ME, label: '爸爸' }]);
});

it('asks before Back discards a change', async () => {
  await renderApp('/profile/me/edit');
  fireEvent.changeText(await screen.findByLabelText('出生年'), '1948');
  await act(async () => router.back());
  await press('不儲存，離開');
  expect(screen.queryByLabelText('出生年')).toBeNull();
  expect(profilesStore.getState().value.profiles).toEqual([ME]);
});

it('stays on the form when the save fails, and saves on the next try', async () => {
  await renderApp('/profile/me/edit');
  fireEvent.changeText(await screen.findByLabelText('稱呼'), '爸爸');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  await press('儲存');
  expect(screen.getByDisplayValue('爸爸')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('sinan.profiles')).not.toContain('爸爸');
  await press('儲存');
  expect(await AsyncStorage.getItem('sinan.profiles')).toContain('爸爸');
});

it('finds a Horse clashed on a 子 day, and not on the next', async () => {
  const { result } = renderHook(() => [
    useClashedPeople(dayRecord('2000-01-07')),
    useClashedPeople(dayRecord('2000-01-08')),
  ]);
  expect(result.current).toEqual([[ME], []]);
});

import NetInfo from '@react-native-community/netinfo';
import DateTimePicker from '@react-native-community/datetimepicker';
import * as Localization from 'expo-localization';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { weatherStore } from '@/stores/weather';
import { fixedWeather } from '../fakes/fixedWeather';
import { renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const inZone = (timeZone) => Localization.getCalendars.mockReturnValue([{ timeZone }]);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const open = (start) => renderApp('/', { now: '2027-01-08T08:20:00+08:00', ...start });
const inTaipei = (reading = null) => weatherStore.update(() => ({ cityId: 'tw-taipei', reading }));

function swipe(position) {
  const pager = () => screen.UNSAFE_getAllByType(PagerView)[0].props;
  act(() => pager().onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'dragging' } }));
  act(() => pager().onPageSelected({ nativeEvent: { position } }));
  act(() => pager().onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'idle' } }));
  // The native pager answers the jump back to its middle page.
  act(() => pager().onPageSelected({ nativeEvent: { position: 1 } }));
}

beforeEach(() => inZone('Asia/Taipei'));

describe('the clock', () => {
  it('turns the pillars at 23:00 and the date at midnight, by the local clock', async () => {
    inZone('America/Los_Angeles');
    await open({ now: '2024-02-09T22:59:58-08:00' });
    expect(screen.getAllByText('癸卯日')).not.toHaveLength(0);
    await wait(3000);
    expect(screen.getAllByText('甲辰日')).not.toHaveLength(0);
    expect(screen.getAllByText('臘月三十')).not.toHaveLength(0);
    expect(screen.getByText('子時已換日')).toBeVisible();
    jest.setSystemTime(new Date('2024-02-09T23:59:59-08:00'));
    await wait(2000);
    expect(screen.getByText('甲辰年')).toBeVisible();
    expect(screen.queryByText('子時已換日')).toBeNull();
  });

  it('follows a change of zone, and catches up at once on resume', async () => {
    await open();
    inZone('America/Los_Angeles');
    await wait(1000);
    expect(screen.getByText('星期四')).toBeVisible();
    jest.setSystemTime(new Date('2027-01-11T12:00:00-08:00'));
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText('星期一')).toBeVisible();
  });
});

describe('changing day on a phone', () => {
  it('moves a day per swipe, and a swiped-to day does not turn at 23:00', async () => {
    await open({ now: '2027-01-08T23:30:00+08:00' });
    swipe(2);
    swipe(2);
    expect(screen.getByText('星期日')).toBeVisible();
    expect(screen.getAllByText('己丑日')).not.toHaveLength(0);
    fireEvent.press(screen.getByText('回到今天'));
    swipe(0);
    expect(screen.getAllByText('丙戌日')).not.toHaveLength(0);
  });

  it('stops at the last supported day', async () => {
    await open({ now: '2100-12-31T12:00:00+08:00' });
    swipe(2);
    expect(screen.getAllByText('丁未日')).not.toHaveLength(0);
  });

  it('gives the system picker the whole range in UTC', async () => {
    await open();
    fireEvent.press(screen.getByLabelText(/^速查/));
    fireEvent.press(screen.getByText('系統選擇器'));
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    expect(props).toMatchObject({
      timeZoneName: 'UTC',
      minimumDate: new Date('1900-01-01T12:00Z'),
      maximumDate: new Date('2100-12-31T12:00Z'),
    });
    act(() => props.onValueChange({}, new Date('1900-01-01T12:00Z')));
    fireEvent.press(screen.getByLabelText('關閉'));
    expect(screen.getAllByText('甲戌日')).not.toHaveLength(0);
  });
});

describe('weather', () => {
  it('shows what the source it is handed says, and keeps the temperature', async () => {
    await inTaipei();
    await open({ services: { weather: fixedWeather } });
    expect(screen.getByText('臺北市 16°C')).toBeVisible();
    expect(screen.getByText('日出 06:01')).toBeVisible();
    expect(weatherStore.getState().value.reading).toEqual({
      cityId: 'tw-taipei',
      tempC: 16.4,
      fetchedAt: '2027-01-08T08:20',
    });

    act(() =>
      NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected: false })),
    );
    expect(screen.getByText('臺北市 16°C（08:20 更新）')).toBeVisible();
  });

  it.each([
    ['nothing kept', null],
    ['yesterday’s reading', { cityId: 'tw-taipei', tempC: 20, fetchedAt: '2027-01-07T23:50' }],
    ['another city’s reading', { cityId: 'tw-tainan', tempC: 20, fetchedAt: '2027-01-08T08:10' }],
  ])('invents no temperature from %s', async (_, reading) => {
    await inTaipei(reading);
    await open();
    expect(screen.getByText('臺北市 · 暫無天氣資料')).toBeVisible();
    expect(screen.getByText('日落 17:20')).toBeVisible();
  });
});

describe('what the entry point hands in', () => {
  it('draws the ad slot, registers for push and shows a message', async () => {
    const push = { register: jest.fn(async () => {}), onMessage: jest.fn(() => () => {}) };
    const ads = { Banner: ({ width, height }) => <Text>{`${width}×${height}`}</Text> };
    await open({ services: { ads, push } });
    expect(screen.getByText('320×50')).toBeVisible();
    expect(push.register).toHaveBeenCalledTimes(1);
    act(() => push.onMessage.mock.calls[0][0]({ title: '新年好', body: '恭喜發財' }));
    expect(screen.getByText('恭喜發財')).toBeVisible();
  });

  it('shows a way on, not a blank page, when a screen throws', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const sunTimes = jest.fn(() => {
      throw new Error('broken');
    });
    await inTaipei();
    await open({ services: { weather: { ...fixedWeather, sunTimes } } });
    expect(screen.getByText('這個畫面出了問題')).toBeVisible();
    sunTimes.mockImplementation(fixedWeather.sunTimes);
    fireEvent.press(screen.getByText('再試一次'));
    await wait(0);
    expect(screen.getByText('星期五')).toBeVisible();
    logged.mockRestore();
  });
});

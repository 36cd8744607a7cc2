import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { convertIcsCalendar } from 'ts-ics';
import { decodeRecord } from '@/lib/records';
import { finderStore } from '@/stores/finder';
import { renderApp } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const FIRST_RELEASE = {
  purpose: '嫁娶',
  period: { from: '2027-05-01', to: '2027-05-31' },
  weekendsOnly: false,
  order: 'best',
  members: [
    { id: '馬1', sign: '馬', role: 'principal' },
    { id: '猴1', sign: '猴', role: 'bride' },
  ],
  shortlist: [{ purpose: '嫁娶', date: '2027-05-07' }],
};
const opened = decodeRecord(
  finderStore.format,
  JSON.stringify({ version: 1, value: FIRST_RELEASE }),
);

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function sharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { uri, options, text: await new File(uri).text() };
}

beforeEach(() => finderStore.update(() => opened.value));

it('opens the choices that the first release saved', () => {
  expect(opened).toEqual({ whole: true, value: FIRST_RELEASE });
});

describe('sharing on a phone', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  it('hands a shortlist to the share sheet as text and as a calendar', async () => {
    await renderApp('/dates');
    await press('分享候選（1）');
    await press('以文字分享');
    expect(share.mock.lastCall?.[0].message).toMatch(
      /屬馬、屬猴\n\n2027年5月7日 · 星期五\n農曆四月初二 · 丙戌日\n宜嫁娶 · 4分/,
    );

    await press('加入行事曆');
    const { uri, options, text } = await sharedFile();
    expect(uri).toMatch(/cache\/sinan-dates\.ics$/);
    expect(options).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
    expect(convertIcsCalendar(undefined, text).events).toMatchObject([{ summary: '宜嫁娶' }]);
  });

  it('shares a day from its page', async () => {
    await renderApp('/day/2024-02-11');
    await press('以文字分享');
    expect(share.mock.lastCall?.[0].message).toMatch(
      /^2024年2月11日 · 星期日\n農曆正月初二\n[^]*宜：作灶、解除、平治道塗\n/,
    );
  });

  it('says when a table could not be shared, and tries again', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No space left'));
    await renderApp('/search');
    await press('存成CSV');
    expect(screen.getByText('沒有分享成功，請再試一次。')).toBeOnTheScreen();

    await press('存成CSV');
    expect(screen.queryByText('沒有分享成功，請再試一次。')).toBeNull();
    expect(parse((await sharedFile()).text, { bom: true })).toHaveLength(91);
  });
});

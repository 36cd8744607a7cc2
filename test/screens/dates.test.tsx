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

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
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

describe('relatives known by their sign', () => {
  const getSavedSigns = () => finderStore.getState().value.members.map(({ sign }) => sign);

  it('adds each sign with one tap', async () => {
    await renderApp('/dates');
    await press('加入生肖');
    for (const sign of ['兔', '龍', '虎']) await press(sign, 'checkbox');
    expect(getSavedSigns()).toEqual(['馬', '猴', '兔', '龍', '虎']);
  });

  it('adds a second person with the same sign', async () => {
    await renderApp('/dates');
    await press('加入生肖');
    await press('有家人同生肖？');
    await press('再加一位屬馬的');
    await press('完成');
    expect(screen.getByRole('checkbox', { name: '屬馬（2）' })).toBeChecked();
  });

  it('removes a sign that is unticked in the sheet', async () => {
    await renderApp('/dates');
    await press('加入生肖');
    await press('馬', 'checkbox');
    expect(getSavedSigns()).toEqual(['猴']);
  });

  it('stops checking a sign that is unticked in the finder, and keeps its chip', async () => {
    await renderApp('/dates');
    expect(await screen.findByText(/天有警示/)).toBeOnTheScreen();
    await press('屬馬', 'checkbox');
    expect(screen.getByRole('checkbox', { name: '屬馬' })).not.toBeChecked();
    expect(screen.queryByText(/天有警示/)).toBeNull();
  });

  it('shows a sign that is unticked in the finder as unticked in the sheet', async () => {
    await renderApp('/dates');
    await press('屬馬', 'checkbox');
    await press('加入生肖');
    expect(screen.getByRole('checkbox', { name: '馬' })).not.toBeChecked();
  });

  it('includes an unticked sign again when it is ticked in the sheet', async () => {
    await renderApp('/dates');
    await press('屬馬', 'checkbox');
    await press('加入生肖');
    await press('馬', 'checkbox');
    await press('完成');
    expect(screen.getByRole('checkbox', { name: /^屬馬/ })).toBeChecked();
  });

  it('keeps the role of a sign that is unticked and ticked again', async () => {
    await renderApp('/dates');
    await press('屬猴', 'checkbox');
    expect(screen.getByText('主事者1位')).toBeOnTheScreen();
    await press('屬猴', 'checkbox');
    expect(screen.getByText('主事者2位')).toBeOnTheScreen();
  });
});

describe('sharing on a phone', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  it('hands a shortlist to the share sheet as text and as a calendar', async () => {
    await renderApp('/dates');
    await press('分享候選（1）');
    await press('以文字分享');
    expect(share.mock.lastCall?.[0].message).toMatch(
      /屬馬、屬猴\n\n2027年5月7日 · 星期五\n農曆四月初二 · 宜嫁娶\n傳統上是吉利的日子\n與屬馬者生肖相合\n不沖任何一位家人\n吉時/,
    );

    await press('加入行事曆');
    const { uri, options, text } = await sharedFile();
    expect(uri).toMatch(/cache\/sinan-dates\.ics$/);
    expect(options).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
    expect(convertIcsCalendar(undefined, text).events).toMatchObject([{ summary: '宜嫁娶' }]);
  });

  it('gives the converter’s calendar events the saved reminder’s name and alarm', async () => {
    await renderApp('/convert');
    await press('每年農曆這天提醒我');
    fireEvent.changeText(await screen.findByLabelText('名稱'), '阿公');
    await press('儲存');

    await press('把十年的日期加入行事曆');

    const { text } = await sharedFile();
    expect(convertIcsCalendar(undefined, text).events[0]).toMatchObject({
      summary: '阿公 · 農曆臘月初一',
      alarms: [{ trigger: { value: { hours: 7 } } }],
    });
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
    await press('存成表格');
    expect(screen.getByText('沒有分享成功，請再試一次。')).toBeOnTheScreen();

    await press('存成表格');
    expect(screen.queryByText('沒有分享成功，請再試一次。')).toBeNull();
    expect(parse((await sharedFile()).text, { bom: true })).toHaveLength(91);
  });
});

import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { convertIcsCalendar } from 'ts-ics';
import { openApp } from '../../scripts/browser/openApp';
import { EVERYTHING_ON, EVES_OF_2025, NOTHING_ON } from '../support/reminderSamples';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const rows = (page: Page, name: string) => page.getByRole('group', { name }).getByRole('button');
const coming = (page: Page) => rows(page, '接下來的提醒');
const morningOf = (date: string) => `${date}T09:00:00+08:00`;

test('day 1, a day ahead, lists the next twelve eves at 07:00', async ({ page }) => {
  await openApp(page, '/reminders', { now: morningOf('2025-01-01') });
  await expect(page.getByText('瀏覽器無法發出提醒')).toBeVisible();
  await expect(page.getByText('還沒有提醒')).toBeVisible();
  await page.getByRole('checkbox', { name: '初一' }).click();
  await page.getByRole('switch', { name: '提前一天提醒' }).click();
  await expect(coming(page)).toHaveText(
    EVES_OF_2025.map((date) => {
      const [, month, day] = date.split('-').map(Number);
      return new RegExp(`^${month}月${day}日 週. 07:00明天.+初一`);
    }),
  );

  await button(page, /提醒時間/).click();
  await page.getByRole('combobox', { name: '時' }).selectOption('20');
  await page.getByRole('combobox', { name: '分' }).selectOption('30');
  await button(page, '完成').click();
  await page.reload();
  await expect(coming(page).nth(6)).toContainText('7月24日 週四 20:30明天閏六月初一');
  await coming(page).first().click();
  await expect(page).toHaveURL(/\/day\/2025-01-29/);
});

test('the ten-day schedule lists next month by the rule for a short month', async ({ page }) => {
  await openApp(page, '/more', { now: morningOf('2025-02-11') });
  await button(page, /提醒與齋日/).click();
  await page.getByRole('radio', { name: '十齋' }).click();
  const days = '初一2/28 初八3/7 十四3/13 十五3/14 十八3/17 廿三3/22 廿四3/23'.split(' ');
  await expect(rows(page, '本月 · 正月')).toHaveCount(10);
  await expect(rows(page, '下月 · 二月')).toHaveText([...days, '廿八3/27', '廿九3/28']);
  await page.getByRole('switch', { name: '小月提前' }).click();
  await expect(rows(page, '下月 · 二月')).toHaveText([...days, '廿七3/26', '廿八3/27', '廿九3/28']);

  await button(page, '顯示全部').click();
  await expect(coming(page).filter({ hasText: '2026年2月11日' })).toBeVisible();
  await button(page, '返回').click();
  await expect(page.getByText('今天是十齋日')).toBeVisible();
});

test('a custom date is checked at its fields, kept, edited and deleted', async ({ page }) => {
  await openApp(page, '/reminders', { now: morningOf('2024-01-04') });
  await button(page, /新增日子/).click();
  await field(page, '名稱').fill('長'.repeat(31));
  await expect(page.getByText('名稱最多30個字。')).toBeVisible();
  await field(page, '農曆月份').fill('13');
  await field(page, '農曆日期').fill('31');
  await button(page, '儲存').click();
  await expect(page.getByText('農曆月份請填 1 到 12。')).toBeVisible();
  await expect(page.getByText('農曆日期請填 1 到 30。')).toBeVisible();
  await button(page, '關閉').click();
  await expect(page.getByText('不儲存就離開？')).toBeVisible();
  await button(page, '取消').click();

  await page.getByRole('radio', { name: '忌日' }).click();
  await field(page, '名稱').fill(' 阿公 ');
  await field(page, '農曆月份').fill('１２');
  await field(page, '農曆日期').fill('十八');
  await button(page, '儲存').click();
  await expect(coming(page)).toHaveText([/1月28日.*今天臘月十八阿公的忌日/]);

  await rows(page, '自訂農曆日').first().click();
  await page.getByRole('radio', { name: '國曆' }).click();
  await field(page, '國曆日期').fill('2023-2-30');
  await button(page, '儲存').click();
  await expect(field(page, '國曆日期')).toHaveAttribute('aria-invalid', 'true');
  await field(page, '國曆日期').fill('2023/1/22');
  await button(page, '儲存').click();
  await expect(coming(page)).toHaveText([/2月10日.*今天正月初一阿公的忌日/]);

  await rows(page, '自訂農曆日').first().click();
  await button(page, '刪除').click();
  await expect(page.getByText('刪除這個日子，不再提醒？')).toBeVisible();
  await button(page, '刪除').click();
  await expect(page.getByText('還沒有提醒')).toBeVisible();
});

test('one tap adds a leap-month birthday from a profile, up to twenty dates', async ({ page }) => {
  const profile = {
    id: 'p1',
    label: '小芳',
    birthSolar: '2014-10-24',
    sex: 'female',
    createdAt: '2015-01-01T00:00:00Z',
  };
  await openApp(page, '/reminders', {
    now: morningOf('2015-01-01'),
    stored: {
      profiles: { profiles: [profile] },
      reminders: { ...NOTHING_ON, custom: EVERYTHING_ON.custom.slice(1) },
    },
  });
  await button(page, '加入小芳的生日').click();
  await button(page, '顯示全部').click();
  await expect(coming(page).filter({ hasText: '小芳的生日' })).toContainText('10月13日');
  await expect(page.getByText('最多20個日子')).toBeVisible();
  await expect(button(page, /新增日子/)).toBeHidden();
});

test('the calendar file has five years of days, with ids that stay the same', async ({ page }) => {
  const custom = [{ lunarMonth: 1, lunarDay: 1, label: 'Tea; cake, \\n 🍊' }];
  await openApp(page, '/reminders', {
    now: morningOf('2023-01-01'),
    language: 'en',
    stored: { reminders: { ...NOTHING_ON, enabled: true, custom } },
  });
  async function exported(name: string | RegExp) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, name).click(),
    ]);
    return convertIcsCalendar(undefined, readFileSync(await download.path(), 'utf8')).events ?? [];
  }

  const events = await exported('Export');
  expect(events.map(({ start }) => start.date.toISOString().slice(0, 10))).toEqual([
    '2023-01-22',
    '2024-02-10',
    '2025-01-29',
    '2026-02-17',
    '2027-02-06',
  ]);
  expect(events[0].summary).toContain(custom[0].label);
  expect(events[0].alarms).toMatchObject([{ trigger: { value: { hours: 7 } } }]);

  await page.clock.setFixedTime(morningOf('2024-01-01'));
  await page.reload();
  const [next] = await exported(/Export to a calendar/);
  expect(next.uid).toBe(events[1].uid);
});

// Each journey starts at `/` with empty storage and navigates through the UI only.
// Expected lunar dates, pillars and wedding dates were computed with tyme4ts.
import { createRequire } from 'node:module';
import { expect, test, type Locator, type Page } from '@playwright/test';
import shelf from '../../assets/generated/sutras';

/** Day 1 of a 29-day twelfth lunar month. */
const START_TIME = '2027-01-08T08:20:00+08:00';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).click();
const selectRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getReader = (page: Page) => page.locator('[role=document]');
const getTop = (locator: Locator) =>
  locator.evaluate((element) => element.getBoundingClientRect().top);

/** Returns four characters of the Ksitigarbha Sutra, starting at the persisted reading offset. */
async function getTextAtSavedOffset(page: Page) {
  const { body } = createRequire(__filename)('../../assets/generated/sutras/ksitigarbha').default;
  const storedJson = await page.evaluate(() => localStorage.getItem('sinan.reading'));
  const offset = JSON.parse(storedJson ?? '{}').value?.marks[0]?.offset ?? 0;
  return body.Hant.slice(offset, offset + 4);
}

/** Waits for the slide-in animation, during which a click can miss its moving target. */
async function openSheet(page: Page, buttonName: string) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').evaluate(async (sheet) => {
    await Promise.allSettled(
      sheet.getAnimations({ subtree: true }).map(({ finished }) => finished),
    );
  });
}

async function launchApp(page: Page, time: string) {
  await page.clock.install({ time });
  await page.goto('/');
}

test.describe('Traditional Chinese at 320 px', () => {
  test.use({ locale: 'zh-TW', timezoneId: 'Asia/Taipei', viewport: { width: 320, height: 568 } });

  const title = shelf.shortfall
    ? 'a new user sets vegetarian days (DID NOT READ the sutra: this build has no texts)'
    : 'a new user sets vegetarian days and resumes a sutra after a restart';

  test(title, async ({ page }) => {
    const vegetarianDayHeader = getButton(page, /齋\s?日.*臘月初一/);

    await test.step('select the largest text size', async () => {
      await launchApp(page, START_TIME);
      await selectRadio(page, '特大');
      await tapButton(page, '關閉歡迎卡');
    });

    await test.step('select the ten-day schedule', async () => {
      await openTab(page, '更多');
      await tapButton(page, /^提醒與齋日/);
      await expect(page.getByRole('radio', { name: '十齋' })).toBeInViewport({ ratio: 1 });
      await selectRadio(page, '十齋');
      // Lunar days 1, 8, 14, 15, 18, 23, 24, 28 and 29; this month has no day 30.
      const expectedDates = ['今天', '1/15', '1/21', '1/22', '1/25', '1/30', '1/31', '2/4', '2/5'];
      const currentMonth = page.getByRole('group', { name: '本月 · 臘月' });
      await expect(currentMonth.getByRole('button')).toHaveText(
        expectedDates.map((date) => new RegExp(`${date}$`)),
      );
      await tapButton(page, '返回');
      await openTab(page, '今日');
      await expect(vegetarianDayHeader).toBeVisible();
    });

    await test.step('open the sutra list', async () => {
      await openTab(page, '更多');
      await tapButton(page, /^佛經/);
    });

    if (shelf.shortfall) {
      await expect(page.getByText('這個版本沒有收錄經文')).toBeVisible();
      return;
    }

    const chapterHeading = getReader(page).getByText('觀眾生業緣品第三');
    const resumeLine = getReader(page).getByText('地藏答言：「千萬');

    await test.step('read to the second paragraph of chapter 3', async () => {
      await tapButton(page, /^地藏經/);
      await openSheet(page, '目錄');
      await tapButton(page, /^觀眾生業緣品第三/);
      await expect(chapterHeading).toBeInViewport();
      await resumeLine.evaluate((line) => line.scrollIntoView({ block: 'start' }));
      await expect(chapterHeading).not.toBeInViewport();
      // The position is saved asynchronously, so the restart waits for the write.
      await expect.poll(() => getTextAtSavedOffset(page)).toBe('地藏答言');
    });

    await test.step('restart and resume at the same line', async () => {
      await page.goto('/');
      await expect(vegetarianDayHeader).toBeVisible();
      await openTab(page, '更多');
      await tapButton(page, /^佛經.*地藏經/);
      await tapButton(page, /^繼續讀誦/);
      await expect(resumeLine).toBeInViewport();
      await expect
        .poll(async () => Math.abs((await getTop(resumeLine)) - (await getTop(getReader(page)))))
        .toBeLessThan(2);
    });
  });
});

test.describe('Simplified Chinese', () => {
  test.use({
    locale: 'zh-CN',
    timezoneId: 'Asia/Shanghai',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('a new user selects a wedding weekend for six relatives and shares it', async ({ page }) => {
    const candidates = getButton(page, /^\d+月 ?\d+/);
    const assignRole = (person: string, role: string) =>
      page.getByRole('radiogroup', { name: person }).getByRole('radio', { name: role }).click();

    await test.step('open the date finder', async () => {
      await launchApp(page, START_TIME);
      await tapButton(page, '关闭欢迎卡');
      await openTab(page, '择日');
      await expect(getButton(page, '事项 嫁娶')).toBeVisible();
    });

    await test.step('add the bride by birth date and five relatives by sign', async () => {
      await tapButton(page, '添加家人生日');
      await page.getByRole('textbox', { name: '称呼' }).fill('小雯');
      await selectRadio(page, '女');
      await page.getByRole('textbox', { name: '出生年份' }).fill('1992');
      await page.getByRole('combobox', { name: '月' }).selectOption('8');
      await page.getByRole('combobox', { name: '日' }).selectOption('2');
      await tapButton(page, '保存');
      await expect(page.getByRole('checkbox', { name: '小雯 · 猴' })).toBeChecked();
      await openSheet(page, '添加生肖');
      for (const name of ['马', '兔', '龙', '虎', '蛇']) {
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
      await tapButton(page, '完成');
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6);
    });

    await test.step('mark the couple and rank the weekends', async () => {
      await openSheet(page, '标记当事人');
      await assignRole('小雯', '新娘');
      await assignRole('属马', '当事人');
      await tapButton(page, '完成');
      await page.getByRole('switch', { name: '只看周末' }).click();
      await selectRadio(page, '最佳优先');
      await expect(page.getByRole('heading', { name: '12个吉日' })).toBeVisible();
      // 01-23 (壬寅) clashes with the Monkey; 02-14 (甲子) and 04-03 (壬子) with the Horse.
      await expect(page.getByText('其中3天有警示')).toBeVisible();
      // 02-21 (辛未): 玉堂 +2, 执 +1, 六合 with the Horse +1, 三合 with the Rabbit +1.
      await expect(candidates.first()).toContainText(/2月21周日.*辛未日5分/);
    });

    await test.step('share the best date in plain words, without the birth date', async () => {
      await page.getByRole('checkbox', { name: '2027年2月21日' }).click();
      await openSheet(page, '分享备选（1）');
      await tapButton(page, '以文字分享');
      await expect(page.getByText('已复制')).toBeVisible();
      const sharedText = await page.evaluate(() => navigator.clipboard.readText());
      expect(sharedText.match(/\d+年\d+月\d+日/g)).toEqual(['2027年2月21日']);
      for (const person of ['小雯', '属马', '属兔', '属龙', '属虎', '属蛇']) {
        expect(sharedText).toContain(person);
      }
      expect(sharedText).toContain('与属马的人、属兔的人生肖相合');
      expect(sharedText).not.toMatch(/\d分|\+\d|玉堂|执日|六合|三合/);
      expect(sharedText).not.toContain('1992');
    });
  });
});

test.describe('English in Los Angeles', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('a new user sees the lunar year change and saves a lunar birthday', async ({ page }) => {
    const newYearsEveHeader = page.getByRole('button', {
      name: '5 Friday Lunar year of the Fire Horse Month 12, Day 29',
    });
    const newYearHeader = page.getByRole('button', {
      name: '6 Saturday Lunar year of the Fire Goat Month 1, Day 1',
    });
    const rolloverNotice = page.getByText('The almanac day turned at 11 pm');

    async function advanceClockTo(time: string) {
      await page.clock.pauseAt(time);
      await page.clock.resume();
    }

    await test.step('before 23:00, Today shows New Year’s Eve', async () => {
      await launchApp(page, '2027-02-05T22:50:00-08:00');
      await tapButton(page, 'Close the welcome card');
      await expect(newYearsEveHeader).toContainText('乙卯');
      await expect(getButton(page, 'Lunar New Year’s Eve')).toBeVisible();
      await expect(getButton(page, /^Wealth NE/)).toBeVisible();
      await expect(getButton(page, /^Rooster clash/)).toContainText('Avoid west');
      await expect(rolloverNotice).toBeHidden();
    });

    await test.step('at 23:00, the day pillar changes and the date does not', async () => {
      await advanceClockTo('2027-02-05T23:00:01-08:00');
      await expect(newYearsEveHeader).toContainText('丙辰');
      await expect(getButton(page, /^Wealth SW/)).toBeVisible();
      await expect(rolloverNotice).toBeVisible();
    });

    await test.step('at midnight, the date and the year change', async () => {
      await advanceClockTo('2027-02-06T00:00:01-08:00');
      await expect(newYearHeader).toContainText('丙辰');
      await expect(getButton(page, 'Lunar New Year')).toBeVisible();
      await expect(rolloverNotice).toBeHidden();
    });

    await test.step('convert a Gregorian birth date', async () => {
      await openTab(page, 'Dates');
      await selectRadio(page, 'Convert');
      await selectRadio(page, 'To lunar');
      await page.getByRole('textbox', { name: 'Gregorian date' }).fill('October 3, 1948');
      await expect(
        page.getByRole('heading', { name: 'Month 9, Day 1', exact: true }),
      ).toBeVisible();
      await expect(getButton(page, '30 September 2027 Thu')).toBeVisible();
      await expect(getButton(page, '18 October 2028 Wed')).toBeVisible();
    });

    await test.step('save it as a yearly reminder without scrolling or retyping', async () => {
      await expect(getButton(page, 'Add ten years to a calendar')).toBeInViewport({ ratio: 1 });
      await openSheet(page, 'Remind me every lunar year');
      await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
      await page.keyboard.type('Grandma');
      await tapButton(page, 'Save');
      await expect(page).toHaveURL('/convert');
      await tapButton(page, /^In your reminders: Grandma A browser can’t alert you/);
      await expect(page).toHaveURL('/reminders');
      await expect(getButton(page, /^Grandma Month 9, Day 1.*30 Sep 2027/)).toBeVisible();
    });
  });
});

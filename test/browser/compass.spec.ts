import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

const createdAt = '2027-01-01T00:00:00Z';
const profiles = [
  { id: 'me', label: '我', birthSolar: '1990-05-20', hourBranch: 6, sex: 'male', createdAt },
  { id: 'sis', label: '妹妹', birthSolar: '2000-06-01', hourBranch: 6, sex: 'female', createdAt },
];

const shown = (page: Page, text: string) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
const dialOf = (page: Page) => page.getByRole('img', { name: /羅盤|Compass dial/ });

/** Where a character of the dial is drawn, in degrees clockwise from the pointer. */
function drawnAt(page: Page, character: string) {
  return expect.poll(async () => {
    const [dial, mark] = await Promise.all(
      [dialOf(page), dialOf(page).getByText(character).first()].map(async (part) => {
        const { x, y, width, height } = (await part.boundingBox())!;
        return { x: x + width / 2, y: y + height / 2 };
      }),
    );
    return Math.round((Math.atan2(mark.x - dial.x, dial.y - mark.y) * 180) / Math.PI + 360) % 360;
  });
}

/** Gives Chromium a virtual sensor, from which it makes its own orientation events. */
async function fitSensor(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const type = 'absolute-orientation';
  await browser.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
  return (heading: number, pitch = 0) => {
    const [yaw, lift] = [-heading, pitch].map((degrees) => (degrees * Math.PI) / 360);
    const quaternion = {
      x: Math.cos(yaw) * Math.sin(lift),
      y: Math.sin(yaw) * Math.sin(lift),
      z: Math.sin(yaw) * Math.cos(lift),
      w: Math.cos(yaw) * Math.cos(lift),
    };
    return browser.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}

test('acceptance check 4: turning the phone brings the wealth sector under the pointer', async ({
  page,
}) => {
  const point = await fitSensor(page);
  await point(265);
  await openApp(page, '/compass');
  await shown(page, '265°');
  await shown(page, '坐卯向酉');
  await shown(page, '向左轉 40°');
  await drawnAt(page, '子').toBe(95);

  await point(225, 30);
  await shown(page, '已對準');
  await drawnAt(page, '坤').toBe(0);
  await expect(page.getByRole('status').filter({ hasText: '面向西南' })).toContainText('已對準');

  await page.getByRole('button', { name: '鎖定' }).click();
  await point(10);
  await shown(page, '讀數已鎖定');
  await shown(page, '225°');
  await page.getByRole('button', { name: '解除' }).click();
  await shown(page, '向左轉 145°');

  await point(10, 85);
  await shown(page, '請把手機放平');
});

test('acceptance check 4: a desktop gets the direction in words and a dial to turn by hand', async ({
  page,
}) => {
  await openApp(page, '/compass', { language: 'en' });
  await shown(page, 'Compass unavailable on this device');
  await shown(page, 'The God of Wealth is south-west (225°) today');
  await drawnAt(page, '子').toBe(0);

  const { x, y, width } = (await dialOf(page).boundingBox())!;
  await page.mouse.move(x + width / 2, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 30, y + width / 2, { steps: 30 });
  await page.mouse.up();
  await drawnAt(page, '子').toBeCloseTo(90, -1);
  await expect(page.getByText(/^\d+°$|Aligned/)).toHaveCount(0);

  await page.getByRole('button', { name: 'North up' }).click();
  await page.getByRole('button', { name: 'Turn the dial anticlockwise' }).click();
  await drawnAt(page, '子').toBe(345);
});

test('the day’s modes follow a chosen date, until a link from Today replaces both', async ({
  page,
}) => {
  await openApp(page, '/compass?mode=joy');
  await shown(page, '今日喜神在正南 180°');
  await page.getByRole('button', { name: /更換日期/ }).click();
  await page.getByRole('textbox').fill('2024-2-10');
  await page.keyboard.press('Enter');
  await shown(page, '2月10日喜神在東北 45°');
  await page.getByRole('radio', { name: '沖煞' }).click();
  await shown(page, '2月10日沖狗，煞在正南 180°');
  await page.getByRole('radio', { name: '胎神' }).click();
  await shown(page, '2月10日胎神：占門棲 房內東');
  await expect(page.getByRole('listitem')).toHaveText([/門框/, /雞舍/, /孕婦/]);

  await page.getByRole('tab', { name: '今日' }).click();
  await page.getByRole('button', { name: /喜神/ }).first().click();
  await shown(page, '今日喜神在正南 180°');
});

test('the personal modes start from the first profile', async ({ page }) => {
  const point = await fitSensor(page);
  await point(90);
  await openApp(page, '/compass?mode=peach', { stored: { profiles: { profiles } } });
  await shown(page, '屬馬的桃花在正東（卯）90°');
  await page.getByRole('button', { name: /更換生肖/ }).click();
  await page.getByRole('radio', { name: '豬' }).click();
  await page.getByRole('button', { name: '查看桃花位' }).click();
  await shown(page, '向左轉 90°');

  await page.getByRole('radio', { name: '命卦' }).click();
  await shown(page, '生氣位在東南 135°');
  await shown(page, '面向天醫 · 吉');
  await page.getByRole('radio', { name: /文昌/ }).click();
  await shown(page, '文昌位在西北 315°');
  await expect(dialOf(page)).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('button', { name: /更換命卦/ }).click();
  await page.getByRole('radio', { name: /妹妹/ }).click();
  await shown(page, '面向五鬼 · 凶');
});

test('a bad link gets a message, and the tab still opens', async ({ page }) => {
  await openApp(page, '/compass?mode=luck', { language: 'en' });
  await shown(page, 'The compass has no such mode.');
  await page.goto('/compass?date=2101-01-01');
  await shown(page, 'Out of supported range');
  await page.goto('/compass?mode=trigram&profile=gone');
  await expect(page.getByText('That person isn’t saved on this device.')).toBeVisible();
  await page.getByRole('tab', { name: 'Compass' }).click();
  await expect(dialOf(page)).toBeVisible();
});

test.describe('a browser that asks first, as Safari does', () => {
  test.use({ hasTouch: true });

  test('is asked only from a tap, and then gives north in its own field', async ({ page }) => {
    await page.addInitScript(() => {
      for (const type of ['deviceorientation', 'deviceorientationabsolute']) {
        addEventListener(type, (event) => event.isTrusted && event.stopImmediatePropagation());
      }
      const report = () => {
        const event = new DeviceOrientationEvent('deviceorientation', {
          alpha: 7,
          beta: 0,
          gamma: 0,
        });
        dispatchEvent(
          Object.assign(event, { webkitCompassHeading: 185, webkitCompassAccuracy: 50 }),
        );
      };
      const requestPermission = async () => {
        setInterval(report, 50);
        return 'granted';
      };
      Object.assign(DeviceOrientationEvent, { requestPermission });
    });
    await openApp(page, '/compass', { language: 'en' });
    await page.getByRole('button', { name: 'Continue' }).click();
    await shown(page, 'Turn right 40°');
    await shown(page, 'Calibrate the compass');
  });
});

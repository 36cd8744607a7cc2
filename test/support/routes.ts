import type { Locator, Page } from '@playwright/test';
import shelf from '../../assets/generated/sutras';

/** One tap, or one text input, with the Traditional Chinese text that it causes to appear. */
export interface Interaction {
  role: 'button' | 'link' | 'radio' | 'switch' | 'tab' | 'textbox';
  name: string | RegExp;
  inputText?: string;
  expectedText: string;
}

export interface Route {
  path: string;
  /** The screen that links to this route, and the tap that opens the route from there. */
  entry: Interaction & { fromPath: string };
  mainAction?: Interaction;
}

export function locateControl(page: Page, { role, name }: Interaction): Locator {
  return page.getByRole(role, { name }).first();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function performInteraction(page: Page, interaction: Interaction): Promise<void> {
  const control = locateControl(page, interaction);
  return interaction.inputText ? control.fill(interaction.inputText) : control.click();
}

const READER_ROUTE: Route = {
  path: '/sutras/heart',
  entry: { fromPath: '/sutras', role: 'button', name: /心經/, expectedText: '觀自在菩薩' },
  mainAction: { role: 'button', name: '搜尋經文', expectedText: '要找的字句' },
};

/** Every route except the board's, which need a backend. Used by the audits and the benchmarks. */
// prettier-ignore
export const ROUTES: Route[] = [
  {
    path: '/',
    entry: { fromPath: '/more', role: 'tab', name: '今日', expectedText: '速查' },
    mainAction: { role: 'button', name: /^速查/, expectedText: '輸入國曆日期' },
  },
  {
    path: '/month/2027-02',
    entry: { fromPath: '/', role: 'button', name: '月曆', expectedText: '神明聖誕' },
    mainAction: { role: 'button', name: '下個月', expectedText: '春分' },
  },
  {
    path: '/day/2027-02-06',
    entry: { fromPath: '/', role: 'button', name: /^干支/, expectedText: '彭祖' },
    mainAction: { role: 'button', name: /^值神/, expectedText: '怎麼算出來的' },
  },
  {
    path: '/dates',
    entry: { fromPath: '/', role: 'tab', name: '擇日', expectedText: '核對家人生肖' },
    mainAction: { role: 'button', name: /^事項/, expectedText: '要辦什麼事' },
  },
  {
    path: '/search',
    entry: { fromPath: '/dates', role: 'radio', name: '進階查詢', expectedText: '大小月' },
    mainAction: { role: 'button', name: /^查詢項目/, expectedText: '依出生日期' },
  },
  {
    path: '/convert',
    entry: { fromPath: '/dates', role: 'radio', name: '農曆換算', expectedText: '查看這天的黃曆' },
    mainAction: { role: 'radio', name: '國曆轉農曆', expectedText: '國曆日期' },
  },
  {
    path: '/compass',
    entry: { fromPath: '/', role: 'tab', name: '羅盤', expectedText: '財神在' },
    mainAction: { role: 'radio', name: '命卦', expectedText: '生氣位在' },
  },
  {
    path: '/fortune',
    entry: { fromPath: '/', role: 'tab', name: '命理', expectedText: '我與家人' },
  },
  {
    path: '/profile/new',
    entry: { fromPath: '/fortune', role: 'button', name: '新增家人', expectedText: '出生時辰' },
    mainAction: { role: 'button', name: '儲存', expectedText: '請輸入稱呼' },
  },
  {
    path: '/profile/p0',
    entry: { fromPath: '/fortune', role: 'button', name: '家人0號', expectedText: '家人0號的命盤' },
    mainAction: { role: 'button', name: '命卦：為什麼？', expectedText: '怎麼算出來的' },
  },
  {
    path: '/profile/p0/edit',
    entry: { fromPath: '/profile/p0', role: 'button', name: '編輯', expectedText: '出生時辰' },
    mainAction: { role: 'button', name: '刪除這個人', expectedText: '確定要刪除嗎' },
  },
  {
    path: '/zodiac',
    entry: { fromPath: '/fortune', role: 'button', name: '生肖流年', expectedText: '犯太歲的生肖' },
    mainAction: { role: 'button', name: /^選擇年份/, expectedText: '選擇年份' },
  },
  {
    path: '/bone-weight',
    entry: { fromPath: '/fortune', role: 'button', name: '稱骨總表', expectedText: '袁天罡' },
  },
  {
    path: '/dreams',
    entry: { fromPath: '/fortune', role: 'button', name: '解夢', expectedText: '您夢見了什麼' },
    mainAction: { role: 'textbox', name: '您夢見了什麼', inputText: '梦见被蛇咬了', expectedText: '找到' },
  },
  {
    path: '/more',
    entry: { fromPath: '/', role: 'tab', name: '更多', expectedText: '交流與設定' },
  },
  {
    path: '/sutras',
    entry: { fromPath: '/more', role: 'button', name: /^佛經/, expectedText: shelf.shortfall ? '沒有收錄經文' : '楞伽經' },
  },
  ...(shelf.shortfall ? [] : [READER_ROUTE]),
  {
    path: '/player',
    entry: { fromPath: '/more', role: 'button', name: /^梵音播放/, expectedText: '選擇 MP3 檔案' },
  },
  {
    path: '/deities',
    entry: { fromPath: '/more', role: 'button', name: /^神明聖誕/, expectedText: '未來30天' },
  },
  {
    path: '/reminders',
    entry: { fromPath: '/more', role: 'button', name: /^提醒與齋日/, expectedText: '吃齋日' },
    mainAction: { role: 'button', name: /^家人1\s/, expectedText: '編輯日子' },
  },
  {
    path: '/settings',
    entry: { fromPath: '/more', role: 'button', name: /^設定/, expectedText: '天氣城市' },
    mainAction: { role: 'button', name: /^天氣城市/, expectedText: '搜尋城市' },
  },
  {
    path: '/backup',
    entry: { fromPath: '/settings', role: 'button', name: /^備份與還原/, expectedText: '在舊手機上' },
    mainAction: { role: 'button', name: '儲存備份檔', expectedText: '已下載' },
  },
  {
    path: '/privacy',
    entry: { fromPath: '/settings', role: 'button', name: '隱私權', expectedText: '錯誤報告' },
  },
  {
    path: '/about',
    entry: { fromPath: '/settings', role: 'button', name: /^關於/, expectedText: '香港天文台' },
  },
  {
    path: '/licenses',
    entry: { fromPath: '/about', role: 'button', name: '開放原始碼授權', expectedText: '謹此致謝' },
    mainAction: { role: 'button', name: /MIT$/, expectedText: 'Permission is hereby granted' },
  },
];

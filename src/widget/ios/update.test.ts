import { runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { createWidgetExtension } from '../../../test/support/widgetExtension';
import { startProcess } from '../../../test/support/widgetProcess';

const NEW_YEARS_EVE = '2024-02-09T10:00:00+08:00';
const NOON = '2024-02-09T12:00:00+08:00';
const PAPER_BACKGROUND = '#FBF6EA';
const NIGHT_BACKGROUND = '#12172B';

let extension;
/** What WidgetObject.swift writes to the app group's UserDefaults. */
let storage;

class FakeNativeWidget {
  constructor(name, layout) {
    Object.assign(storage, { name, layout });
  }

  updateTimeline(entries) {
    storage.entries = entries;
  }
}

async function registerWidgets(options) {
  storage = {};
  const app = await startProcess({ now: NEW_YEARS_EVE, ...options });
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    requireNativeModule: (name) => (name === 'ExpoWidgets' ? { Widget: FakeNativeWidget } : {}),
  }));
  jest.requireActual('../registerWidgets.ios').registerWidgets();
  return app;
}

async function launchApp(options = {}) {
  const app = await registerWidgets(options);
  await jest.runOnlyPendingTimersAsync();
  return app;
}

/** Renders the latest entry that is due at `time`, as WidgetKit does. */
function renderAt(time, { zone = 'Asia/Taipei', layout = storage.layout, ...overrides } = {}) {
  const { timestamp, props } = storage.entries.findLast(
    (entry) => entry.timestamp <= Date.parse(time),
  );
  const environment = {
    timestamp,
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...overrides,
  };
  return extension.renderLayout(layout, props, environment, zone);
}

const flattenTree = (node) => [node, ...[node.props.children ?? []].flat().flatMap(flattenTree)];
const getTexts = (tree) => flattenTree(tree).flatMap(({ props }) => props.text || []);
const getModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);
const getBackground = (tree) => getModifier(tree, 'containerBackground').style.color;

beforeAll(async () => {
  extension = await createWidgetExtension();
});

afterEach(() => jest.useRealTimers());

describe('with the app closed', () => {
  it.each([
    ['2024-02-09T22:59:59+08:00', ['今日財神', '正南', '臘月三十', '2月9日 星期五']],
    ['2024-02-09T23:00:00+08:00', ['今日財神', '東北', '臘月三十', '2月9日 子時已換日']],
    ['2024-02-10T00:00:00+08:00', ['今日財神', '東北', '正月初一', '2月10日 星期六']],
  ])('shows the wealth direction and lunar date at %s', async (time, expected) => {
    await launchApp();
    expect(getTexts(renderAt(time))).toEqual(expected);
  });

  it('still shows the almanac 60 days later', async () => {
    await launchApp();
    expect(getTexts(renderAt('2024-04-09T23:59:59+08:00'))).toContain('三月初一');
  });

  it('asks to open the app after the last day', async () => {
    await launchApp();
    expect(getTexts(renderAt('2024-04-10T00:00:00+08:00'))).toEqual([
      '請打開司南',
      '點一下，更新今天的黃曆。',
    ]);
  });

  it('asks to open the app after a zone change', async () => {
    await launchApp();
    expect(getTexts(renderAt(NOON, { zone: 'America/Los_Angeles' }))).toContain('請打開司南');
  });

  it('shows a message once the date passes 2100', async () => {
    await launchApp({ now: '2100-12-31T10:00:00+08:00' });
    expect(getTexts(renderAt('2100-12-31T23:30:00+08:00'))).toContain('臘月初一');
    expect(getTexts(renderAt('2101-01-01T00:00:00+08:00'))).toContain('請檢查日期');
  });

  it.each([
    ['America/Los_Angeles', '2024-03-01', '2024-03-11T00:00:00-07:00', '3月11日 星期一'],
    ['Europe/London', '2024-10-01', '2024-10-28T00:00:00+00:00', '10月28日 星期一'],
    // 00:00 is skipped.
    ['America/Santiago', '2024-09-01', '2024-09-08T01:00:00-03:00', '9月8日 星期日'],
    // 23:00 occurs twice.
    ['America/Santiago', '2024-04-01', '2024-04-06T23:00:00-03:00', '4月6日 子時已換日'],
  ])('follows daylight saving in %s after %s', async (zone, launchDate, transition, expected) => {
    await launchApp({ now: `${launchDate}T12:00:00Z`, zone });
    const oneSecondEarlier = new Date(Date.parse(transition) - 1000).toISOString();
    expect(getTexts(renderAt(oneSecondEarlier, { zone }))).not.toContain(expected);
    expect(getTexts(renderAt(transition, { zone }))).toContain(expected);
  });
});

describe('timeline', () => {
  it('is stored under the name of the generated Swift widget', async () => {
    await launchApp();
    expect(storage.name).toBe('SinanAlmanac');
  });

  it('contains no null or undefined, which UserDefaults rejects', async () => {
    await launchApp();
    const getLeaves = (value) =>
      value && typeof value === 'object' ? Object.values(value).flatMap(getLeaves) : [value];
    const leafTypes = new Set(getLeaves(storage.entries).map((leaf) => typeof leaf));
    expect(leafTypes).toEqual(new Set(['string', 'number']));
  });

  it('is not built in the first second after launch', async () => {
    await registerWidgets({});
    await jest.advanceTimersByTimeAsync(1000);
    expect(storage).toEqual({});
  });

  it('is built at once if the app is left before the update is due', async () => {
    const app = await registerWidgets({});
    await app.setAppState('inactive');
    expect(getTexts(renderAt(NOON))).toContain('臘月三十');
  });

  it('is extended on resume', async () => {
    const app = await launchApp();
    jest.setSystemTime(new Date('2024-06-01T10:00:00+08:00'));
    await app.setAppState('active');
    await jest.runOnlyPendingTimersAsync();
    expect(getTexts(renderAt('2024-06-10T12:00:00+08:00'))).toContain('五月初五');
  });

  it('is rebuilt when the language changes', async () => {
    const app = await launchApp();
    await app.changeSettings({ language: 'en' });
    await jest.runOnlyPendingTimersAsync();
    expect(getTexts(renderAt(NOON))).toContain('Wealth');
  });

  it('is rebuilt when the zone changes while the app is open', async () => {
    const zone = 'America/Los_Angeles';
    const app = await launchApp();
    app.setZone(zone);
    jest.requireActual('@/stores/clock').followClock();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getTexts(renderAt('2024-02-09T18:00:00-08:00', { zone }))).toContain('臘月三十');
  });
});

describe('layout string', () => {
  const NEW_YEARS_DAY = '2024-02-10T12:00:00+08:00';

  it('shows the day pillar and both activity rows on the medium widget', async () => {
    await launchApp();
    expect(getTexts(renderAt(NEW_YEARS_DAY, { widgetFamily: 'systemMedium' }))).toEqual(
      expect.arrayContaining(['2月10日 · 正月初一 · 甲辰', '財神', '東北', '宜', '忌']),
    );
  });

  it('shows the dial image for the wealth direction', async () => {
    await launchApp();
    const image = flattenTree(renderAt(NEW_YEARS_DAY)).find(({ type }) => type === 'ImageView');
    expect(image.props.assetName).toBe('dial-NE');
  });

  it('links to Today', async () => {
    await launchApp();
    expect(getModifier(renderAt(NOON), 'widgetURL').url).toBe('sinan://');
  });

  it.each([
    ['system', 'light', PAPER_BACKGROUND],
    ['system', 'dark', NIGHT_BACKGROUND],
    ['night', 'light', NIGHT_BACKGROUND],
    ['paper', 'dark', PAPER_BACKGROUND],
  ])('with theme %s in %s mode has background %s', async (theme, colorScheme, expected) => {
    await launchApp({ settings: { theme } });
    expect(getBackground(renderAt(NOON, { colorScheme }))).toBe(expected);
  });

  it('renders the placeholder, which has no props', async () => {
    await launchApp();
    const tree = extension.renderLayout(storage.layout, {}, { widgetFamily: 'systemSmall' }, 'UTC');
    expect(getModifier(tree, 'containerBackground').container).toBe('widget');
  });

  it('throws in the test runtime if it references an outer value', () => {
    const layout = 'function () { return TODAY_URL; }';
    expect(() => extension.renderLayout(layout, {}, {}, 'UTC')).toThrow('TODAY_URL is not defined');
  });

  it.each(['production', 'development'])('needs no outer value in a %s build', async (envName) => {
    await launchApp();
    const isDev = envName === 'development';
    const { code } = transformFileSync('src/widget/ios/WidgetLayout.tsx', {
      envName,
      caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
    });
    const moduleScope = { exports: {}, require: () => ({}) };
    runInNewContext(code, moduleScope);
    const layout = moduleScope.exports.WidgetLayout;

    expect(getTexts(renderAt(NOON, { layout }))).toContain('臘月三十');
    expect(getTexts(renderAt(NOON, { layout, widgetFamily: 'systemMedium' }))).toContain('宜');
    expect(getTexts(renderAt('2025-01-01', { layout }))).toContain('請打開司南');
  });
});

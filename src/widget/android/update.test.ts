import { startProcess } from '../../../test/support/widgetProcess';

const SMALL_WIDGET = { widgetName: 'SinanSmall', widgetId: 1, width: 158, height: 190 };
const MEDIUM_WIDGET = { widgetName: 'SinanMedium', widgetId: 2, width: 338, height: 190 };
const PAPER_BACKGROUND = '#FBF6EA';
const NIGHT_BACKGROUND = '#12172B';

/** The light and dark trees last passed to the native module, by widget id. */
let drawnTrees;
let runHeadlessTask;

/** Runs the library's real JavaScript against a fake of AndroidWidgetModule.java. */
async function registerWidgets(options = {}) {
  drawnTrees = {};
  const app = await startProcess({ now: '2024-02-09T10:00:00+08:00', ...options });
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) =>
      [SMALL_WIDGET, MEDIUM_WIDGET].filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (trees, _, widgetId) => {
      drawnTrees[widgetId] = trees;
    },
    requestPinWidget: jest.fn(),
  };
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => {
    runHeadlessTask = (widgetAction, widget) => getTask()({ widgetAction, ...widget });
  });
  jest.requireActual('../registerWidgets.android').registerWidgets();
  return { ...app, nativeModule: NativeModules.AndroidWidget };
}

const flattenTree = (node) => [node, ...node.children.flatMap(flattenTree)];
const getNodes = ({ widgetId }) => flattenTree(drawnTrees[widgetId].light);
const getTexts = (widget) => getNodes(widget).flatMap(({ props }) => props.text || []);
const getBackgrounds = ({ widgetId }) => {
  const { light, dark } = drawnTrees[widgetId];
  return [light.props.backgroundColor, dark.props.backgroundColor];
};

afterEach(() => jest.useRealTimers());

describe('headless task', () => {
  it('shows the wealth direction and lunar date when a widget is added', async () => {
    await registerWidgets();
    await runHeadlessTask('WIDGET_ADDED', SMALL_WIDGET);
    expect(getTexts(SMALL_WIDGET)).toEqual(['今日財神', '正南', '臘月三十', '2月9日 星期五']);
  });

  it.each([
    ['2024-02-09T22:59:59+08:00', ['今日財神', '正南', '臘月三十', '2月9日 星期五']],
    ['2024-02-09T23:00:00+08:00', ['今日財神', '東北', '臘月三十', '2月9日 子時已換日']],
    ['2024-02-10T00:00:00+08:00', ['今日財神', '東北', '正月初一', '2月10日 星期六']],
    ['2101-01-01T00:00:00+08:00', ['請檢查日期', '司南支援 1900 至 2100 年。']],
  ])('redraws after the clock moves to %s', async (time, expected) => {
    await registerWidgets();
    await runHeadlessTask('WIDGET_ADDED', SMALL_WIDGET);
    jest.setSystemTime(new Date(time));
    await runHeadlessTask('WIDGET_UPDATE', SMALL_WIDGET);
    expect(getTexts(SMALL_WIDGET)).toEqual(expected);
  });

  it('uses the current zone, not the zone that the process started in', async () => {
    const app = await registerWidgets({ now: '2024-02-10T10:00:00+08:00' });
    app.setZone('America/Los_Angeles');
    await runHeadlessTask('WIDGET_UPDATE', SMALL_WIDGET);
    expect(getTexts(SMALL_WIDGET)).toContain('臘月三十');
  });

  it('shows the day pillar and both activity rows on the medium widget', async () => {
    await registerWidgets({ now: '2024-02-10T10:00:00+08:00' });
    await runHeadlessTask('WIDGET_ADDED', MEDIUM_WIDGET);
    expect(getTexts(MEDIUM_WIDGET)).toEqual(
      expect.arrayContaining(['2月10日 · 正月初一 · 甲辰', '財神', '東北', '宜', '忌']),
    );
  });

  it('awaits the stored language', async () => {
    await registerWidgets({ settings: { language: 'zh-Hans' } });
    await runHeadlessTask('WIDGET_UPDATE', SMALL_WIDGET);
    expect(getTexts(SMALL_WIDGET)).toContain('腊月三十');
  });

  it.each([
    ['system', [PAPER_BACKGROUND, NIGHT_BACKGROUND]],
    ['night', [NIGHT_BACKGROUND, NIGHT_BACKGROUND]],
    ['paper', [PAPER_BACKGROUND, PAPER_BACKGROUND]],
  ])('draws light and dark mode for theme %s', async (theme, expected) => {
    await registerWidgets({ settings: { theme } });
    await runHeadlessTask('WIDGET_UPDATE', SMALL_WIDGET);
    expect(getBackgrounds(SMALL_WIDGET)).toEqual(expected);
  });

  it('links the whole widget to Today', async () => {
    await registerWidgets();
    await runHeadlessTask('WIDGET_ADDED', MEDIUM_WIDGET);
    expect(getNodes(MEDIUM_WIDGET)[0].props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'sinan://' },
    });
  });

  it('scales the text when the widget is resized', async () => {
    await registerWidgets();
    await runHeadlessTask('WIDGET_RESIZED', { ...SMALL_WIDGET, width: 237, height: 300 });
    const direction = getNodes(SMALL_WIDGET).find(({ props }) => props.text === '正南');
    expect(direction.props.fontSize).toBe(48);
  });
});

describe('running app', () => {
  it('redraws every widget after launch', async () => {
    await registerWidgets();
    await jest.runOnlyPendingTimersAsync();
    expect(Object.keys(drawnTrees)).toEqual(['1', '2']);
  });

  it('redraws when the theme is changed and the app is left at once', async () => {
    const app = await registerWidgets();
    await jest.runOnlyPendingTimersAsync();
    await app.changeSettings({ theme: 'night' });
    await app.setAppState('background');
    expect(getBackgrounds(MEDIUM_WIDGET)).toEqual([NIGHT_BACKGROUND, NIGHT_BACKGROUND]);
  });
});

describe('pinWidget', () => {
  const pinWidget = (size) => jest.requireActual('../pinWidget.android').pinWidget(size);

  it('asks the launcher to add the widget of that size', async () => {
    const { nativeModule } = await registerWidgets();
    nativeModule.requestPinWidget.mockResolvedValue(true);
    expect(await pinWidget('medium')).toBe(true);
    expect(nativeModule.requestPinWidget).toHaveBeenCalledWith('SinanMedium');
  });

  it('resolves to false when the request fails', async () => {
    const { nativeModule } = await registerWidgets();
    nativeModule.requestPinWidget.mockRejectedValue(new Error('E_REQUEST_PIN_WIDGET'));
    expect(await pinWidget('small')).toBe(false);
  });
});

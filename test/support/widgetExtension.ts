import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';
import { IANAZone } from 'luxon';

const BUNDLE_DIRECTORY = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** The module substitutions in expo-widgets/metro.config.js. */
const STUB_FILES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const stubPlugin = {
  name: 'stubs',
  setup({ onLoad, onResolve }) {
    onResolve({ filter: /^(expo|react)/ }, ({ path }) => ({ path, namespace: 'stub' }));
    // CommonJS, so that an export that a stub lacks is undefined, as it is in Metro.
    onLoad({ filter: /./, namespace: 'stub' }, ({ path }) => ({
      contents: `module.exports = ${path in STUB_FILES ? `require('./${STUB_FILES[path]}')` : '{}'}`,
      resolveDir: BUNDLE_DIRECTORY,
    }));
  },
};

async function buildRuntimeBundle() {
  const { outputFiles } = await build({
    entryPoints: [join(BUNDLE_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: '{}',
    plugins: [stubPlugin],
  });
  return outputFiles[0].text;
}

/**
 * Runs expo-widgets' own JavaScript runtime in an empty context, as WidgetsJSRuntime.swift does, so
 * a layout string that references an outer value throws a ReferenceError.
 */
export async function createWidgetExtension() {
  const context = createContext({});
  runInContext(await buildRuntimeBundle(), context);
  const datePrototype = runInContext('Date.prototype', context);

  return {
    renderLayout(layoutSource, props, environment, zone) {
      datePrototype.getTimezoneOffset = function () {
        return -IANAZone.create(zone).offset(this.getTime());
      };
      context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
      return context.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
    },
  };
}

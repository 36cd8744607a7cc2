import { transformSync } from '@babel/core';
import zodNamedImports from './zodNamedImports';

function transform(source: string, filename = '/src/schema.js') {
  const options = { filename, configFile: false, compact: true, plugins: [zodNamedImports] };
  return transformSync(source, options).code;
}

it('imports each accessed member once', () => {
  expect(transform('import * as z from "zod/mini"; z.array(z.array(z.enum(values)));')).toBe(
    'import{array as _array,enum as _enum}from"zod/mini";_array(_array(_enum(values)));',
  );
});

it('converts relative imports inside zod', () => {
  expect(
    transform('import * as core from "./core.js"; core.parse();', '/node_modules/zod/mini.js'),
  ).toBe('import{parse as _parse}from"./core.js";_parse();');
});

it('keeps a namespace that is used as a value', () => {
  expect(transform('import * as z from "zod/mini"; z.string(); z[name]();')).toBe(
    'import*as _z from"zod/mini";_z.string();_z[name]();',
  );
});

it('keeps the exported name of a re-exported namespace', () => {
  expect(transform('import * as z from "zod/mini"; export { z };')).toContain('export{_z as z}');
});

it('ignores a local variable that shadows the namespace', () => {
  expect(transform('import * as z from "zod/mini"; z.refine((z) => z.length);')).toContain(
    '_refine(z=>z.length)',
  );
});

it('ignores other packages', () => {
  const source = 'import*as Font from"expo-font";Font.loadAsync();';
  expect(transform(source)).toBe(source);
});

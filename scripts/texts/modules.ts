import { hanCharacters, type Script, type Shortfall, type Sutra } from '@/lib/sutras';
import type { CutTypeface } from './typefaces';

function moduleOf(type: 'Shelf' | 'Sutra', value: string): string {
  return `// Written by scripts/texts/build.ts.
import type { ${type} } from '@/lib/sutras';

const value: ${type} = ${value};

export default value;
`;
}

function entryOf({ id, body, blocks }: Sutra): string {
  const characters = blocks
    .filter(({ kind }) => kind === 'prose' || kind === 'verse')
    .reduce((sum, { start, end }) => sum + hanCharacters(body.Hant.slice(start, end)).length, 0);
  const length = body.Hant.length;
  return `    { id: '${id}', characters: ${characters}, length: ${length}, load: () => import('./${id}') },`;
}

export function faceFile(script: string, role: string): string {
  return `reader-${script}-${role}.ttf`.toLowerCase();
}

function typefaceOf([script, { borrowed, lacking }]: [string, CutTypeface]): string {
  return `    ${script}: {
      borrowed: ${JSON.stringify(borrowed)},
      lacking: ${JSON.stringify(lacking)},
      files: () => ({
        body: require('./${faceFile(script, 'body')}'),
        bold: require('./${faceFile(script, 'bold')}'),
        spare: require('./${faceFile(script, 'spare')}'),
      }),
    },`;
}

export function sutraModule(sutra: Sutra): string {
  return moduleOf('Sutra', JSON.stringify(sutra));
}

export function shelfModule(sutras: Sutra[], typefaces: Record<Script, CutTypeface>): string {
  return moduleOf(
    'Shelf',
    `{
  shortfall: null,
  entries: [
${sutras.map(entryOf).join('\n')}
  ],
  typefaces: {
${Object.entries(typefaces).map(typefaceOf).join('\n')}
  },
}`,
  );
}

export function emptyShelfModule(shortfall: Shortfall): string {
  return moduleOf('Shelf', `{ shortfall: '${shortfall}', entries: [] }`);
}

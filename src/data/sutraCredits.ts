import type { SutraId } from './sutras';

interface SutraCredit {
  sutras: SutraId[];
  source: string;
  terms: 'publicDomain' | 'unlicense' | 'mit';
  copyright?: string;
}

export const SUTRA_CREDITS: SutraCredit[] = [
  {
    sutras: ['diamond', 'forty-two'],
    source: 'Project Gutenberg eBooks 24098, 23585',
    terms: 'publicDomain',
  },
  { sutras: ['heart', 'great-compassion'], source: 'gong-sh/buddhistsutras', terms: 'unlicense' },
  {
    sutras: ['amitabha'],
    source: 'chonglou/BuddhismHomework',
    terms: 'mit',
    copyright: 'Copyright (c) 2015 重楼',
  },
  {
    sutras: ['universal-gate', 'ksitigarbha', 'medicine-buddha', 'lankavatara'],
    source: 'gwsice/buddhism',
    terms: 'mit',
    copyright: 'Copyright (c) 2025 gwsice',
  },
];

export const MIT_NOTICE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];

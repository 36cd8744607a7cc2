import fc from 'fast-check';

import {
  addressForm,
  codeForm,
  commentForm,
  countedLength,
  nicknameForm,
  postForm,
  signUpForm,
} from '.';

const faults = (form, values) => form.safeParse(values).error?.issues.map(({ message }) => message);

describe('a post', () => {
  it('is measured in code points, after trimming', () => {
    const post = { title: '𠮷'.repeat(60), body: '🧧'.repeat(2000) };
    expect(postForm.parse({ title: `　${post.title} `, body: `\n${post.body}\r\n` })).toEqual(post);
    expect(faults(postForm, { title: `${post.title}字`, body: `${post.body}字` })).toEqual([
      'tooLong',
      'tooLong',
    ]);
  });

  it.each(['', ' \n', '　', '\u200B\u200D', '\u3164', '\u0000', '\uD800'])(
    'counts %j as empty',
    (blank) => {
      expect(faults(postForm, { title: blank, body: blank })).toEqual(['empty', 'empty']);
    },
  );

  it('keeps markup, full-width punctuation, joined emoji and paragraphs as typed', () => {
    const post = { title: '<b>喜事</b>，{{name}}！', body: '👨‍👩‍👧\n\n　　第二段' };
    expect(postForm.parse(post)).toEqual(post);
  });

  it('has a title of one line that cannot reverse what follows it', () => {
    expect(postForm.parse({ title: '入宅\r\n\u202E流程', body: '好' }).title).toBe('入宅 流程');
  });

  it('passes on the server as it did in the form, at the length that the counter showed', () => {
    const typing = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 2 }),
        fc.constantFrom(' ', '\r', '\n', '\u0007', '\u202E', '\uD83D', '\uDE00'),
      ),
    });
    fc.assert(
      fc.property(typing, (typed) => {
        const sent = commentForm.safeParse({ comment: typed }).data;
        expect([...(sent?.comment ?? '')]).toHaveLength(countedLength('comment', typed));
        if (sent) expect(commentForm.parse(sent)).toEqual(sent);
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});

describe('an account', () => {
  it.each([
    ['誠', ['tooShort']],
    [' 𠮷 ', ['tooShort']],
    ['阿誠', undefined],
    ['誠'.repeat(20), undefined],
    ['誠'.repeat(21), ['tooLong']],
  ])('holds the nickname %j to 2–20 characters', (nickname, expected) => {
    expect(faults(nicknameForm, { nickname })).toEqual(expected);
  });

  it.each([
    ' Mei@Example.com ',
    'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'mei@example。com',
    'mei @example. com',
  ])('reads the address %j', (email) => {
    expect(addressForm.parse({ email })).toEqual({ email: 'mei@example.com' });
  });

  it.each([
    'mei',
    'mei@example',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('refuses the address %j', (email) => {
    expect(faults(addressForm, { email })).toEqual(['notAnAddress']);
  });

  it('takes a password exactly as typed, from eight characters', () => {
    const form = { nickname: '阿誠', email: 'mei@example.com', password: ' Ａbcdef ' };
    expect(signUpForm.parse(form)).toEqual(form);
    expect(faults(signUpForm, { ...form, password: '1234567' })).toEqual(['tooShort']);
  });

  it('reads a code in full-width digits or in groups', () => {
    expect(codeForm.parse({ code: ' ０１２ ３４５' })).toEqual({ code: '012345' });
    expect(faults(codeForm, { code: '12345' })).toEqual(['notACode']);
  });
});

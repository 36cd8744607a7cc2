import { initialOf, mailboxOf } from '.';

it.each([
  ['Mei+board@example.com', 'mei@example.com'],
  ['m.e.i+1@googlemail.com', 'mei@gmail.com'],
  ['mei.lin@example.com', 'mei.lin@example.com'],
])('finds the inbox behind %s', (address, mailbox) => {
  expect(mailboxOf(address)).toBe(mailbox);
});

it.each([
  ['蘭姨', '蘭'],
  ['阿誠', '誠'],
  ['小 P', '小'],
  ['grace', 'G'],
  ['𠮷田', '𠮷'],
])('picks the badge character of %s', (nickname, initial) => {
  expect(initialOf(nickname)).toBe(initial);
});

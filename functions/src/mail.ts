import { createTransport } from 'nodemailer';

import { CODE } from '@/lib/board';
import type { Language } from '@/lib/language';

import { MAIL_FROM, SMTP_URL } from './settings';

const SMTP_TIMEOUT_MS = 10_000;

// Plain text that holds nothing a user typed, so nobody can write to a stranger through it.
const LETTERS: Record<Language, { subject: string; lead: string; close: string }> = {
  'zh-Hant': {
    subject: '司南黃曆驗證碼',
    lead: '您的司南黃曆驗證碼是：',
    close: `請在 ${CODE.minutes} 分鐘內輸入，只能使用一次，請勿告訴任何人。\n如果您沒有索取驗證碼，不必理會這封信。`,
  },
  'zh-Hans': {
    subject: '司南黄历验证码',
    lead: '您的司南黄历验证码是：',
    close: `请在 ${CODE.minutes} 分钟内输入，仅可使用一次，请勿透露给他人。\n如非本人操作，请忽略本邮件。`,
  },
  en: {
    subject: 'Your Sinan code',
    lead: 'Your Sinan code is:',
    close: `It works once, within ${CODE.minutes} minutes. Do not tell it to anyone.\nIf you did not ask for it, you can ignore this message.`,
  },
};

export async function mailCode(address: string, code: string, language: Language): Promise<void> {
  const { subject, lead, close } = LETTERS[language];
  await createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({
    from: MAIL_FROM.value(),
    to: address,
    subject,
    text: [lead, code, close].join('\n\n'),
  });
}

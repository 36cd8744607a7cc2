import type { Admin } from './admin';

const PASSWORD = 'almanac-dev';

function minutesAgo(minutes: number): Date {
  return new Date(Date.now() - minutes * 60_000);
}

/** Fills an empty board, and returns the line that tells how to sign in. */
export async function addSamples(admin: Admin): Promise<string> {
  const [member, moderator, lan, jing, grace, seller] = await Promise.all(
    [
      { email: 'member@sinan.test', nickname: '阿誠' },
      { email: 'moderator@sinan.test', nickname: '林老師', isModerator: true },
      { email: 'lan@sinan.test', nickname: '蘭姨' },
      { email: 'jing@sinan.test', nickname: '静心' },
      { email: 'grace@sinan.test', nickname: 'Grace' },
      { email: 'seller@sinan.test', nickname: '開運小舖' },
    ].map((account) => admin.addMember({ ...account, password: PASSWORD })),
  );

  const question = await admin.addPost(lan, {
    title: '初二、十六拜土地公，水果怎麼挑？',
    body: '剛接下家裡的麵店，以前都是婆婆在準備。聽說有幾種水果不能上供桌，想請教大家平常都買哪些？',
    createdAt: minutesAgo(12),
  });
  await admin.addComment(moderator, question, {
    body: '當季、新鮮就好，習慣上取單數。芭樂和番茄一般不拿來拜。',
    createdAt: minutesAgo(8),
  });
  await admin.addComment(member, question, {
    body: '我們家還會加一盤花生糖，說是土地公愛吃甜的。',
    createdAt: minutesAgo(3),
  });

  await admin.addPost(member, {
    title: '搬家選日子，終於全家都點頭',
    body: '一家五口四個生肖，要避開每個人的沖日還得是週末，三個月裡只剩兩天。\n\n建議先把日子定下來再約搬家公司，好日子的車很早就被訂光了。',
    createdAt: minutesAgo(75),
  });
  await admin.addPost(jing, {
    title: '陪妈妈吃六斋的第三个月',
    body: '原本只是想陪她，现在自己也习惯了。遇到小月没有三十，我们就吃到廿九为止。',
    createdAt: minutesAgo(26 * 60),
  });
  await admin.addPost(grace, {
    title: 'Grandma’s birthday falls in a leap month',
    body: 'She was born in a leap fourth month, which hardly ever comes round. Does your family keep such a birthday in the ordinary fourth month?',
    createdAt: minutesAgo(3 * 24 * 60),
  });
  const advert = await admin.addPost(seller, {
    title: '招財手鍊限時特價',
    body: '戴上保證財運翻倍，名額有限，要買要快。',
    createdAt: minutesAgo(5 * 24 * 60),
  });
  await admin.addReport(lan, advert);

  return `Sign in as ${member.email} or ${moderator.email}, password ${PASSWORD}.`;
}

import { onCall } from 'firebase-functions/https';

import { REQUESTS } from '@/lib/board';

import { dataOf, refusal, verifiedCaller } from './calls';
import { collection, commitGuarded, writeGuarded } from './database';
import { RUNTIME } from './settings';

export const moderatePost = onCall(RUNTIME, async (request): Promise<void> => {
  const { customClaims } = await verifiedCaller(request);
  if (customClaims?.moderator !== true) throw refusal('notModerator');
  const { postId, verdict } = dataOf(request, REQUESTS.moderatePost);

  await commitGuarded(async (batch) => {
    const post = await collection('posts').doc(postId).get();
    if (!post.exists) throw refusal('postGone');
    if (verdict === 'hide') {
      writeGuarded(batch, post, { status: 'hidden', needsReview: false });
      return;
    }

    // The reports stay, uncounted, so that the same people cannot hide the post again.
    const reports = await collection('reports')
      .where('postId', '==', postId)
      .where('counted', '==', true)
      .get();
    for (const report of reports.docs) writeGuarded(batch, report, { counted: false });
    writeGuarded(batch, post, { status: 'visible', needsReview: false, reportCount: 0 });
  });
});

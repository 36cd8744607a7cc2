import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { REPORTS_TO_HIDE } from '@/lib/board';

import { findUser } from './calls';
import { collection, commitGuarded, writeGuarded } from './database';
import { mailboxHash } from './hashes';
import { HASH_KEY, RUNTIME } from './settings';

/**
 * Sets a new report's `counted`, which says whether it is part of its post's `reportCount`.
 * A trigger may fire twice; the second run finds the field set.
 */
export const countReport = onDocumentCreated(
  { ...RUNTIME, document: 'reports/{reportId}', retry: true, secrets: [HASH_KEY] },
  ({ params }) =>
    commitGuarded(async (batch) => {
      const report = await collection('reports').doc(params.reportId).get();
      if (!report.exists || report.get('counted') !== undefined) return;

      const reporter = await findUser({ uid: report.get('reporterId') });
      const post = await collection('posts').doc(report.get('postId')).get();
      if (!post.exists || !reporter?.email) {
        batch.delete(report.ref);
        return;
      }

      const mailbox = mailboxHash(reporter.email);
      const fromSameMailbox = await collection('reports')
        .where('postId', '==', post.id)
        .where('mailbox', '==', mailbox)
        .limit(1)
        .get();
      const counted = fromSameMailbox.empty && post.get('status') === 'visible';
      writeGuarded(batch, report, { counted, mailbox });
      if (!counted) return;

      const reportCount = post.get('reportCount') + 1;
      const status = reportCount >= REPORTS_TO_HIDE ? 'hidden' : 'visible';
      writeGuarded(batch, post, { reportCount, status, needsReview: true });
    }),
);

/** Takes a report back. A post that it helped to hide still waits for a moderator. */
export function withdrawReport(ref: DocumentReference): Promise<void> {
  return commitGuarded(async (batch) => {
    const report = await ref.get();
    if (!report.exists) return;
    batch.delete(ref, { lastUpdateTime: report.updateTime });

    const post = await collection('posts').doc(report.get('postId')).get();
    if (!post.exists || !report.get('counted')) return;
    const reportCount = post.get('reportCount') - 1;
    const needsReview =
      post.get('needsReview') && (reportCount > 0 || post.get('status') === 'hidden');
    writeGuarded(batch, post, { reportCount, needsReview });
  });
}

import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';

import { type Post, postSchema, REQUESTS, SECONDS_BETWEEN, secondsToWait } from '@/lib/board';

import { dataOf, refusal, verifiedCaller } from './calls';
import { collection, commitGuarded, deleteAll, writeGuarded } from './database';
import { RUNTIME } from './settings';

export const createPost = onCall(RUNTIME, async (request): Promise<Post> => {
  const { uid } = await verifiedCaller(request);
  const { id, title, body } = dataOf(request, REQUESTS.createPost);

  const stored = await commitGuarded(async (batch) => {
    const [post, user, limit] = await getFirestore().getAll(
      collection('posts').doc(id),
      collection('users').doc(uid),
      collection('rateLimits').doc(uid),
    );

    // The app makes the id, so a retry after a lost reply finds its post before it meets the limit.
    const sent = post.data();
    if (sent?.authorId === uid && sent.title === title && sent.body === body) return sent;
    if (sent) throw refusal('alreadySent');

    const authorNick: string | undefined = user.get('nickname');
    if (!authorNick) throw refusal('noNickname');

    const createdAt = Timestamp.now();
    const lastPostAt: number = limit.get('lastPostAt')?.toMillis() ?? 0;
    const wait = secondsToWait(lastPostAt, SECONDS_BETWEEN.posts, createdAt.toMillis());
    if (wait > 0) throw refusal('postTooSoon', wait);

    const fields = {
      authorId: uid,
      authorNick,
      title,
      body,
      createdAt,
      status: 'visible',
      reportCount: 0,
      needsReview: false,
    };
    writeGuarded(batch, limit, { lastPostAt: createdAt });
    writeGuarded(batch, post, fields);
    return fields;
  });

  return postSchema.parse({ ...stored, id, createdAt: stored.createdAt.toMillis() });
});

export const clearDeletedPost = onDocumentDeleted(
  { ...RUNTIME, document: 'posts/{postId}', retry: true },
  ({ params: { postId } }) =>
    Promise.all([
      deleteAll(collection('posts').doc(postId).collection('comments')),
      deleteAll(collection('reports').where('postId', '==', postId)),
    ]),
);

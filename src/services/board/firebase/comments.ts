import {
  collection,
  type CollectionReference,
  deleteDoc,
  doc,
  getDoc,
  orderBy,
  query,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';

import {
  BoardError,
  type Comment,
  commentSchema,
  SECONDS_BETWEEN,
  secondsToWait,
} from '@/lib/board';

import type { Account } from './account';
import type { Connection } from './connection';
import { isAllowed, unlessRefused } from './explain';
import { type Page, readPage } from './pages';
import type { Posts } from './posts';

export class Comments {
  constructor(
    private readonly server: Connection,
    private readonly account: Account,
    private readonly posts: Posts,
  ) {}

  /** Newest first, so one's own new comment is always on the first page. */
  list(postId: string): Promise<Page<Comment>> {
    return readPage(commentSchema, query(this.under(postId), orderBy('createdAt', 'desc')));
  }

  async create({ id, postId, body }: Pick<Comment, 'id' | 'postId' | 'body'>): Promise<void> {
    const { uid, nickname } = await this.account.writer();
    const comment = doc(this.under(postId), id);
    const limit = doc(this.server.db, 'commentLimits', uid);
    const createdAt = serverTimestamp();
    const batch = writeBatch(this.server.db)
      .set(comment, { postId, authorId: uid, authorNick: nickname, body, createdAt })
      .set(limit, { at: createdAt, postId, commentId: id });
    if (await isAllowed(batch.commit())) return;

    await this.posts.requireVisible(postId);
    const [sent, last] = await Promise.all([getDoc(comment), getDoc(limit)]);
    // A retry after a lost reply finds its own comment.
    if (sent.get('authorId') === uid && sent.get('body') === body) return;
    if (sent.exists()) throw new BoardError('alreadySent');
    if (!last.exists()) throw new BoardError('refused');
    // The phone's clock may be ahead of the server's.
    const wait = secondsToWait(last.get('at').toMillis(), SECONDS_BETWEEN.comments, Date.now());
    throw new BoardError('commentTooSoon', wait || SECONDS_BETWEEN.comments);
  }

  async delete({ id, postId }: Pick<Comment, 'id' | 'postId'>): Promise<void> {
    const comment = doc(this.under(postId), id);
    if (await isAllowed(deleteDoc(comment))) return;
    await this.account.writer();
    if ((await unlessRefused(getDoc(comment)))?.exists()) throw new BoardError('refused');
  }

  private under(postId: string): CollectionReference {
    return collection(this.server.db, 'posts', postId, 'comments');
  }
}

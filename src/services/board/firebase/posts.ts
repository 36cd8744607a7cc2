import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import { BoardError, type Post, postSchema, type RequestOf } from '@/lib/board';

import type { Account } from './account';
import type { Connection } from './connection';
import { isAllowed, unlessRefused } from './explain';
import { type Page, parseDocument, readPage } from './pages';

/** Each has an index in functions/firestore.indexes.json. */
const FILTERS = {
  visible: where('status', '==', 'visible'),
  hidden: where('status', '==', 'hidden'),
  reported: where('needsReview', '==', true),
};

export type PostList = keyof typeof FILTERS | 'mine';

export class Posts {
  constructor(
    private readonly server: Connection,
    private readonly account: Account,
  ) {}

  async list(list: PostList): Promise<Page<Post>> {
    const filter =
      list === 'mine' ? where('authorId', '==', await this.server.uid()) : FILTERS[list];
    const posts = collection(this.server.db, 'posts');
    return readPage(postSchema, query(posts, filter, orderBy('createdAt', 'desc')));
  }

  /** Null for a post that is deleted, or hidden from this reader. */
  async get(id: string): Promise<Post | null> {
    const snapshot = await unlessRefused(getDoc(doc(this.server.db, 'posts', id)));
    return (snapshot && parseDocument(postSchema, snapshot)) ?? null;
  }

  async create(post: RequestOf<'createPost'>): Promise<Post> {
    return postSchema.parse(await this.server.call('createPost', post));
  }

  async delete(id: string): Promise<void> {
    if (await isAllowed(deleteDoc(doc(this.server.db, 'posts', id)))) return;
    // The rules also refuse to delete what is already gone.
    await this.account.writer();
    if (await this.get(id)) throw new BoardError('refused');
  }

  async report(postId: string): Promise<void> {
    const { uid } = await this.account.writer();
    const report = doc(this.server.db, 'reports', `${postId}_${uid}`);
    if (await isAllowed(setDoc(report, { postId, reporterId: uid }, { merge: true }))) return;
    await this.requireVisible(postId);
    throw new BoardError('refused');
  }

  async moderate(decision: RequestOf<'moderatePost'>): Promise<void> {
    await this.server.call('moderatePost', decision);
  }

  async requireVisible(id: string): Promise<void> {
    if ((await this.get(id))?.status !== 'visible') throw new BoardError('postGone');
  }
}

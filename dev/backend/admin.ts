import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type DocumentData, type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { BoardProject } from '@/services/board/project';

import { emulatorEnvironment } from './environment';

interface Author {
  uid: string;
  nickname: string;
}

interface Account {
  email: string;
  password: string;
  nickname: string;
  isVerified?: boolean;
  isModerator?: boolean;
}

/** Writes straight into the emulators, past the rules and the limits. */
export class Admin {
  readonly auth: Auth;
  readonly db: Firestore;

  constructor(project: Required<BoardProject>) {
    Object.assign(process.env, emulatorEnvironment(project));
    const app = initializeApp();
    this.auth = getAuth(app);
    this.db = getFirestore(app);
  }

  async addMember(account: Account): Promise<Account & Author> {
    const { email, password, nickname, isVerified = true, isModerator } = account;
    const { uid } = await this.auth.createUser({ email, password, emailVerified: isVerified });
    if (isModerator) await this.auth.setCustomUserClaims(uid, { moderator: true });
    await this.db.doc(`users/${uid}`).set({ nickname });
    return { ...account, uid };
  }

  addPost(author: Author, fields: DocumentData): Promise<string> {
    const unreported = { status: 'visible', reportCount: 0, needsReview: false };
    return this.add('posts', author, { ...unreported, ...fields });
  }

  addComment(author: Author, postId: string, fields: DocumentData): Promise<string> {
    return this.add(`posts/${postId}/comments`, author, { postId, ...fields });
  }

  async addReport({ uid }: Author, postId: string): Promise<void> {
    await this.db.doc(`reports/${postId}_${uid}`).set({ postId, reporterId: uid });
  }

  private async add(path: string, author: Author, fields: DocumentData): Promise<string> {
    const id = randomUUID();
    const byline = { authorId: author.uid, authorNick: author.nickname, createdAt: new Date() };
    await this.db.doc(`${path}/${id}`).set({ ...byline, ...fields });
    return id;
  }
}

import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc, getDoc, setDoc } from 'firebase/firestore/lite';

import { BoardError, type Member, type SignIn, type SignUp } from '@/lib/board';
import type { Language } from '@/lib/language';

import type { Connection } from './connection';
import { explain } from './explain';

const MAIL_LANGUAGES: Record<Language, string> = {
  'zh-Hant': 'zh-TW',
  'zh-Hans': 'zh-CN',
  en: 'en-GB',
};

export class Account {
  constructor(private readonly server: Connection) {}

  /** Asks the server, since a role, a verified address or a deletion shows only in a new token. */
  async member(): Promise<Member | null> {
    const { auth, db } = this.server;
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user?.email) return null;

    try {
      const [{ claims }, profile] = await Promise.all([
        user.getIdTokenResult(true),
        getDoc(doc(db, 'users', user.uid)),
      ]);
      return {
        uid: user.uid,
        email: user.email,
        nickname: profile.get('nickname') ?? null,
        isVerified: claims.email_verified === true,
        isModerator: claims.moderator === true,
      };
    } catch (error) {
      if (!['signedOut', 'accountDisabled'].includes(explain(error).code)) throw error;
      return this.signOut();
    }
  }

  /** The signed-in member, or the reason why they cannot write to the board. */
  async writer(): Promise<Member> {
    const member = await this.member();
    if (!member) throw new BoardError('signedOut');
    if (!member.isVerified) throw new BoardError('unverified');
    if (!member.nickname) throw new BoardError('noNickname');
    return member;
  }

  async signUp({ email, password, nickname }: SignUp): Promise<Member | null> {
    const { auth } = this.server;
    await createUserWithEmailAndPassword(auth, email, password).catch((error: unknown) => {
      if (explain(error).code !== 'addressTaken') throw error;
      // It may be theirs, from a first try that was cut off.
      return signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error));
    });
    return this.setNickname(nickname);
  }

  async signIn({ email, password }: SignIn): Promise<Member | null> {
    await signInWithEmailAndPassword(this.server.auth, email, password);
    return this.member();
  }

  async sendCode(email: string, language: Language): Promise<void> {
    await this.server.call('sendCode', { email, language });
  }

  /** Signs in, and verifies the address on the way. */
  async redeemCode(email: string, code: string): Promise<Member | null> {
    const token = await this.server.call('redeemCode', { email, code });
    await signInWithCustomToken(this.server.auth, String(token));
    return this.member();
  }

  sendPasswordReset(email: string, language: Language): Promise<void> {
    this.server.auth.languageCode = MAIL_LANGUAGES[language];
    return sendPasswordResetEmail(this.server.auth, email);
  }

  async setNickname(nickname: string): Promise<Member | null> {
    const profile = doc(this.server.db, 'users', await this.server.uid());
    await setDoc(profile, { nickname }, { merge: true });
    return this.member();
  }

  async signOut(): Promise<null> {
    await this.server.auth.signOut();
    return null;
  }

  async delete(): Promise<null> {
    await this.server.call('deleteAccount', {});
    return this.signOut();
  }
}

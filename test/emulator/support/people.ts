import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { deleteApp, getApp, getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { connect, explain } from '@/services/board/firebase';

import { Admin } from '../../../dev/backend/admin';
import { testProject } from './backend';

export const admin = new Admin(testProject);

afterAll(() => Promise.all([admin.db.terminate(), ...getApps().map(deleteApp)]));

export const newAddress = () => `${randomUUID()}@example.test`;
export const newPost = () => ({ id: randomUUID(), title: '入宅', body: '辰時進門。' });
export const several = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, i) => make(i)));

/** The app on a phone of its own, signed out. */
export function newPhone() {
  const name = randomUUID();
  return { ...connect(testProject, name), auth: getAuth(getApp(name)) };
}

export async function newMember(traits = {}) {
  const person = await admin.addMember({
    email: newAddress(),
    password: randomUUID(),
    nickname: '阿誠',
    ...traits,
  });
  const phone = newPhone();
  await phone.account.signIn(person);
  return { ...person, ...phone };
}

/** 'done', or the reason that the app would show. */
export const outcome = (request) =>
  request.then(
    () => 'done',
    (error) => explain(error).code,
  );

export const stored = async (path) => (await admin.db.doc(path).get()).data();
export const countOf = async (query) => (await query.get()).size;
export const reportsOn = (postId) => admin.db.collection('reports').where('postId', '==', postId);

/** Waits for a trigger's work. */
export async function eventually(check) {
  const deadline = Date.now() + 180_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(100);
    }
  }
}

/** The post, once the trigger has dealt with each of its reports. */
export async function afterCounting(postId) {
  await eventually(async () => {
    const { docs } = await reportsOn(postId).get();
    expect(docs.map((report) => report.get('counted'))).not.toContain(undefined);
  });
  return stored(`posts/${postId}`);
}

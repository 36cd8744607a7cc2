import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { clearDeletedAccount, deleteAccount } from './accounts';
export { redeemCode, sendCode } from './codes';
export { moderatePost } from './moderation';
export { clearDeletedPost, createPost } from './posts';
export { countReport } from './reports';

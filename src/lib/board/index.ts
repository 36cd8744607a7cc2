export * from './documents';
export * from './errors';
export * from './inputs';
export * from './limits';
export { initialOf, mailboxOf } from './text';

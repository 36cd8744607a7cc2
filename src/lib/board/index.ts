export * from './documents';
export * from './errors';
export * from './inputs';
export * from './limits';
export { initialOf, mailboxOf, shortened } from './text';

import type { BoardProject } from '../project';
import { Account } from './account';
import { Comments } from './comments';
import { Connection } from './connection';
import { Posts } from './posts';

export { explain } from './explain';

export interface BoardClient {
  account: Account;
  posts: Posts;
  comments: Comments;
}

/** Each `appName` keeps a sign-in of its own. */
export function connect(project: BoardProject, appName?: string): BoardClient {
  const connection = new Connection(project, appName);
  const account = new Account(connection);
  const posts = new Posts(connection, account);
  return { account, posts, comments: new Comments(connection, account, posts) };
}

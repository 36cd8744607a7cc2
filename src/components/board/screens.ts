export { AccountScreen } from '@/components/account/AccountScreen';
export { SignInScreen } from '@/components/account/SignInSteps';
export { BlockedScreen } from './BlockedScreen';
export { ComposeScreen } from './ComposeScreen';
export { FeedScreen } from './FeedScreen';
export { MyPostsScreen, ReviewScreen } from './MemberLists';
export { PostScreen } from './PostScreen';
export { RulesScreen } from './RulesScreen';
export { loadSaved, Session } from './Session';

/** The ways in for someone who is signed out. */
export type Way = 'password' | 'signUp' | 'reset' | 'byCode' | 'code';

export interface WayProps {
  /** The address typed so far, which follows from one way to the next. */
  email: string;
  onSwitch: (way: Way, email: string) => void;
}

import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface State {
  error?: Error;
}

class ScreenGuard extends Component<PropsWithChildren, State> {
  state: State = {};

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} retry={() => this.setState({ error: undefined })} />;
  }
}

/** A navigator's `screenLayout`: each screen fails alone, and Back and the tabs still work. */
export function guardScreen({ children }: PropsWithChildren): ReactElement {
  return <ScreenGuard>{children}</ScreenGuard>;
}

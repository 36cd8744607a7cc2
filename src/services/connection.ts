import NetInfo from '@react-native-community/netinfo';

// By default the library probes a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

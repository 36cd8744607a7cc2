import type { BoardProject } from '@/services/board/project';

/** Points firebase-admin and the Firebase CLI at the emulators, and at nothing else. */
export function emulatorEnvironment({
  options,
  emulators: { host, ports },
}: Required<BoardProject>): Record<string, string | undefined> {
  return {
    GCLOUD_PROJECT: options.projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    // The CLI tells an editor's port when it starts and stops.
    VSCODE_WEBHOOK_PORT: String(ports.auth),
  };
}

import type { BoardProject } from '@/services/board/project';

import config from '../../firebase.json';

const { auth, firestore, functions } = config.emulators;

/** The emulators of firebase.json, with every port moved up by `portShift`. */
export function shiftedProject(portShift: number): Required<BoardProject> {
  return {
    // A `demo-` project exists only in the emulators and needs no login.
    options: { projectId: 'demo-sinan', apiKey: 'demo-key' },
    emulators: {
      host: auth.host,
      ports: {
        auth: auth.port + portShift,
        firestore: firestore.port + portShift,
        functions: functions.port + portShift,
      },
    },
  };
}

export const emulatorProject = shiftedProject(0);

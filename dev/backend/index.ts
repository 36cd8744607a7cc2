import which from 'which';

import { Admin } from './admin';
import { startEmulators } from './emulators';
import { emulatorEnvironment } from './environment';
import { type Mail, printMail, startMailSink } from './mailSink';
import { shiftedProject } from './project';
import { addSamples } from './samples';
import { stageProject } from './stage';

const MAIL_PORT = 9025;
const TOOLS = { firebase: 'the Firebase CLI', java: 'Java' };

interface BackendOptions {
  samples: boolean;
  /** Moves every port, so that two backends can run at once. */
  portShift?: number;
  onMail?: (mail: Mail) => void;
  /** Gets password-reset links, and the errors that functions log. */
  onNotice?: (line: string) => void;
}

/** Starts the board's server side on this computer: the Firebase emulators and a mail sink. */
export async function startBackend({
  samples,
  portShift = 0,
  onMail = printMail,
  onNotice = console.log,
}: BackendOptions): Promise<{ stop(): Promise<void> }> {
  for (const [command, name] of Object.entries(TOOLS)) {
    if (!(await which(command, { nothrow: true }))) {
      throw new Error(`The message board is off: ${name} is not installed.`);
    }
  }

  const project = shiftedProject(portShift);
  const mailPort = MAIL_PORT + portShift;
  Object.assign(process.env, emulatorEnvironment(project));

  const stops = [await startMailSink(mailPort, onMail)];
  const stop = async (): Promise<void> => {
    await Promise.all(stops.map((stopOne) => stopOne()));
  };
  try {
    stops.push(await startEmulators(project, await stageProject(project, mailPort), onNotice));
    if (samples) console.log(`The message board is ready. ${await addSamples(new Admin(project))}`);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

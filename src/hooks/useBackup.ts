import { useState } from 'react';
import { BackupError, type BackupErrorCode, type SectionName } from '@/lib/backup';
import { pickBackupFile } from '@/services/pickBackupFile';
import { shareFile, type FileShared } from '@/services/shareFile';
import {
  createBackupFile,
  parseBackupFile,
  planRestore,
  restoreBackup,
  type RestoreOptions,
  type RestorePlan,
} from '@/stores/backup';

export interface BackupFailure {
  code: BackupErrorCode | 'share-failed' | 'read-failed' | 'write-failed';
  section?: SectionName;
}

function getFailure(error: unknown, fallbackCode: BackupFailure['code']): BackupFailure {
  return error instanceof BackupError ? error : { code: fallbackCode };
}

type ExportState =
  | { status: 'idle' | 'busy' }
  | { status: FileShared; fileName: string }
  | { status: 'failed'; failure: BackupFailure };

export function useBackupExport(): { state: ExportState; exportFile: () => Promise<void> } {
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function exportFile(): Promise<void> {
    setState({ status: 'busy' });
    try {
      const file = await createBackupFile();
      setState({ status: await shareFile(file), fileName: `${file.name}.${file.format}` });
    } catch (error) {
      setState({ status: 'failed', failure: getFailure(error, 'share-failed') });
    }
  }

  return { state, exportFile };
}

interface RestoreState {
  /** Present while the preview is shown. */
  plan?: RestorePlan;
  failure?: BackupFailure;
  isBusy?: boolean;
  isComplete?: boolean;
}

interface RestoreFlow extends RestoreState {
  pickFile: () => Promise<void>;
  confirmRestore: (options: RestoreOptions) => Promise<void>;
  cancelRestore: () => void;
}

export function useBackupRestore(): RestoreFlow {
  const [state, setState] = useState<RestoreState>({});

  async function pickFile(): Promise<void> {
    setState({ isBusy: true });
    try {
      const bytes = await pickBackupFile();
      if (!bytes) return setState({});
      setState({ plan: await planRestore(parseBackupFile(bytes), { includeSettings: true }) });
    } catch (error) {
      setState({ failure: getFailure(error, 'read-failed') });
    }
  }

  async function confirmRestore(options: RestoreOptions): Promise<void> {
    const { plan } = state;
    if (!plan) return;
    setState({ plan, isBusy: true });
    try {
      const isSaved = await restoreBackup(plan.backup, options);
      setState(isSaved ? { isComplete: true } : { plan, failure: { code: 'write-failed' } });
    } catch (error) {
      setState({ plan, failure: getFailure(error, 'write-failed') });
    }
  }

  return { ...state, pickFile, confirmRestore, cancelRestore: () => setState({}) };
}

import { format } from 'date-fns';
import { useState } from 'react';

import type { Tone } from '@/constants/tokens';
import { useHeldScreen } from '@/hooks/use-held-screen';
import { pickFile, startFile } from '@/services/files/transfer';
import { backUp } from '@/state/backup/back-up';
import { exportCsv } from '@/state/backup/csv';
import { BackupRefused, LARGEST_FILE_BYTES, type Refusal } from '@/state/backup/file';
import { inspectBackup, type Restore } from '@/state/backup/inspect';
import type { OnProgress } from '@/state/backup/progress';
import { restoreBackup } from '@/state/backup/restore';

interface Outcome {
  tone: Tone;
  title: string;
  message: string;
}

type Stage =
  | { kind: 'idle'; outcome?: Outcome }
  | { kind: 'working'; title: string; fraction: number }
  | { kind: 'preview'; restore: Restore };

const REFUSALS: Record<Refusal, [title: string, advice: string]> = {
  foreign: [
    'That is not a backup from this app',
    'Choose a .jsonl file that Back up made. Unzip it first if it is zipped.',
  ],
  damaged: ['That backup is damaged', 'It was cut short or altered. Fetch it again, or try another backup.'],
  newer: ['That backup is from a newer version', 'Update the app, then try again.'],
  'too-large': ['That file is too large', `A backup can be at most ${LARGEST_FILE_BYTES / 2 ** 30} GB.`],
};

const ended = (tone: Tone, title: string, message: string): Stage => ({
  kind: 'idle',
  outcome: { tone, title, message },
});

function failed(title: string, error: unknown): Stage {
  if (error instanceof BackupRefused) {
    const [reason, advice] = REFUSALS[error.reason];
    return ended('bad', reason, `${advice} Nothing was changed.`);
  }
  console.warn(title, error);
  return ended('bad', title, 'The phone’s storage may be full. Free some space and try again.');
}

const fileName = (stem: string, extension: string): string =>
  `${stem}-${format(new Date(), 'yyyy-MM-dd-HHmm')}.${extension}`;

async function makeBackup(onProgress: OnProgress): Promise<Stage> {
  const name = fileName('wheel-alignment-backup', 'jsonl');
  const { unreadLaps } = await backUp(startFile(name, 'application/octet-stream'), onProgress);
  const advice = 'Keep it somewhere other than this phone.';
  return unreadLaps === 0
    ? ended('good', 'Backup made', advice)
    : ended(
        'caution',
        'Backup made, with a gap',
        `Alignments that could not be read: ${unreadLaps}. ${advice}`,
      );
}

async function makeCsv(onProgress: OnProgress): Promise<Stage> {
  await exportCsv(startFile(fileName('alignments', 'csv'), 'text/csv'), onProgress);
  return ended('good', 'CSV made', 'It is for a spreadsheet, and cannot be restored.');
}

async function chooseBackup(onProgress: OnProgress): Promise<Stage> {
  const file = await pickFile();
  return file ? { kind: 'preview', restore: await inspectBackup(file, onProgress) } : { kind: 'idle' };
}

async function finishRestore(restore: Restore, onProgress: OnProgress): Promise<Stage> {
  return (await restoreBackup(restore, onProgress))
    ? ended('good', 'Backup restored', 'Its vehicles are on Home.')
    : ended(
        'bad',
        'Only part was restored',
        'The phone’s storage may be full. Free some space, then restore again to add the rest.',
      );
}

interface Transfers {
  stage: Stage;
  backUp(): void;
  exportCsv(): void;
  chooseBackup(): void;
  restore(restore: Restore): void;
  cancel(): void;
}

/** One task at a time. The screen is held meanwhile, so that no record changes under it. */
export function useTransfers(): Transfers {
  const [stage, setStage] = useState<Stage>({ kind: 'idle' });
  useHeldScreen(stage.kind === 'working', () => false);

  function run(title: string, failure: string, task: (onProgress: OnProgress) => Promise<Stage>): void {
    const show: OnProgress = (fraction) => setStage({ kind: 'working', title, fraction });
    show(0);
    task(show).then(setStage, (error: unknown) => setStage(failed(failure, error)));
  }

  return {
    stage,
    backUp: () => run('Backing up', 'No backup was made', makeBackup),
    exportCsv: () => run('Exporting', 'No CSV was made', makeCsv),
    chooseBackup: () => run('Checking the file', 'The file could not be read', chooseBackup),
    restore: (restore) =>
      run('Restoring', 'The restore did not finish', (show) => finishRestore(restore, show)),
    cancel: () => setStage({ kind: 'idle' }),
  };
}

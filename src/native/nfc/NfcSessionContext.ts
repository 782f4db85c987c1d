import type { Logger } from '../../services/Logger';
import type { NfcStatus } from '../../services/NfcReader';
import type { PresentationFilter } from '../../services/presentationFilter';

/** What the reader provides to the session of either platform. */
export interface NfcSessionContext {
  filter: Pick<PresentationFilter, 'resume' | 'suspend'>;
  logger: Logger;
  /** Takes every detection, including the repeats of a held card. */
  reportDetection: (uid: string) => void;
  reportStatus: (status: NfcStatus) => void;
  /** Runs `task` after all earlier tasks of any session. A rejection gives the status `error`. */
  enqueueTask: (task: () => Promise<void>) => void;
}

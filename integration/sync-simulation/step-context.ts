import type { Draft } from '../../mobile/src/storage/draft';
import type { NoteDraft } from '../../mobile/src/storage/note-draft';
import type { Device } from '../support/device';
import type { ManualNetwork } from './manual-network';
import type { Oracle } from './oracle';
import type { ServerAccount } from './server-account';

/** What a device's screens hold in memory, and a restart clears. */
interface ScreenState {
  draft?: Draft;
  noteDraft?: NoteDraft;
  undoUnsave?: () => void;
}

/** Each device has one. All contexts of a sequence share the oracle and the server account. */
export interface StepContext {
  device: Device;
  network: ManualNetwork;
  screen: ScreenState;
  oracle: Oracle;
  serverAccount: ServerAccount;
}

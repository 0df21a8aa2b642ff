import { Platform } from 'react-native';
import type { AppDependencies } from '../../ports/app-dependencies';
import type { LifecycleState } from '../../ports/app-lifecycle';
import type { FileTransfer } from '../../ports/file-transfer';

export interface SystemPromptTracker {
  /** Records each call that opens a system prompt, until it settles. */
  dependencies: AppDependencies;
  /** True when a prompt that the app opened accounts for state. */
  isCausedByPrompt: (state: LifecycleState) => boolean;
}

/**
 * Android reports every prompt, share sheet and file picker as `background`. iOS reports a prompt
 * as `inactive`, and stays `active` under a share sheet or file picker.
 */
export function trackSystemPrompts(dependencies: AppDependencies): SystemPromptTracker {
  const { deviceLock, fileTransfer, notificationScheduler, speechRecognizer } = dependencies;
  const isAndroid = Platform.OS === 'android';
  const promptState = isAndroid ? 'background' : 'inactive';
  let openPromptCount = 0;

  async function trackPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
    openPromptCount += 1;
    try {
      return await openPrompt();
    } finally {
      openPromptCount -= 1;
    }
  }

  const trackedFileTransfer: FileTransfer = {
    shareJson: (...args) => trackPrompt(() => fileTransfer.shareJson(...args)),
    sharePdf: (...args) => trackPrompt(() => fileTransfer.sharePdf(...args)),
    shareViewImage: (...args) => trackPrompt(() => fileTransfer.shareViewImage(...args)),
    pickFile: () => trackPrompt(() => fileTransfer.pickFile()),
  };

  return {
    isCausedByPrompt: (state) => openPromptCount > 0 && state === promptState,
    dependencies: {
      ...dependencies,
      deviceLock: {
        ...deviceLock,
        authenticateUser: (message) => trackPrompt(() => deviceLock.authenticateUser(message)),
      },
      fileTransfer: isAndroid ? trackedFileTransfer : fileTransfer,
      notificationScheduler: {
        ...notificationScheduler,
        requestPermission: () => trackPrompt(() => notificationScheduler.requestPermission()),
      },
      speechRecognizer: {
        ...speechRecognizer,
        requestPermission: () => trackPrompt(() => speechRecognizer.requestPermission()),
      },
    },
  };
}

import type { AppDependencies } from '../../ports/app-dependencies';
import type { AppLock } from './app-lock';

/** Drops announcements while locked: a hidden screen's message can reveal what an entry says. */
export function muteAnnouncementsWhileLocked(
  dependencies: AppDependencies,
  { store }: AppLock,
): AppDependencies {
  const { accessibility } = dependencies;

  function announceMessage(message: string): void {
    if (store.getState().status === 'unlocked') accessibility.announceMessage(message);
  }

  return { ...dependencies, accessibility: { ...accessibility, announceMessage } };
}

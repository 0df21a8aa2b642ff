import type { AppLifecycle } from '../../../src/ports/app-lifecycle';
import { deviceStore } from '../device-store';

export const fakeAppLifecycle: AppLifecycle = {
  getState: () => deviceStore.getState().lifecycleState,
  subscribeToState: (listener) =>
    deviceStore.subscribe(({ lifecycleState }, previousState) => {
      if (lifecycleState !== previousState.lifecycleState) listener(lifecycleState);
    }),
};

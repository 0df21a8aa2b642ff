import { EventEmitter } from 'node:events';

/** An emitter with the subscription API of native modules. It has no listener when a test starts. */
export function createEmitter() {
  const emitter = new EventEmitter();
  beforeEach(() => void emitter.removeAllListeners());
  return {
    emit: (eventName, event?) => emitter.emit(eventName, event),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}

import type { PermissionStatus } from '../../src/ports/permission';

/** Starts undetermined. By default the user allows the system prompt. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = promptAnswer;
      return status;
    },
    setPermission(nextStatus: PermissionStatus) {
      status = nextStatus;
    },
    setPromptAnswer(answer: PermissionStatus) {
      promptAnswer = answer;
    },
  };
}

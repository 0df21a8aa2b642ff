import { createEmitter } from './create-emitter';

export const recognizerEvents = createEmitter();

export const ExpoSpeechRecognitionModule = {
  addListener: recognizerEvents.addListener,
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getSupportedLocales: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
};

export function setInstalledLocales(installedLocales) {
  ExpoSpeechRecognitionModule.getSupportedLocales.mockResolvedValue({ installedLocales });
}

beforeEach(() => {
  jest.clearAllMocks();
  setInstalledLocales(['en-GB', 'en-US', 'es-ES']);
  ExpoSpeechRecognitionModule.supportsOnDeviceRecognition.mockReturnValue(true);
});

/** Serves the app without the preview page's frame and controls. */
export const APP_PATH = '/app';

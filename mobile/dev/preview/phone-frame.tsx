import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { deviceStore } from '../browser/device-store';
import { PHONE_MODELS, type PhoneModelName } from '../browser/phone-models';
import './phone-frame.css';

const BEZEL_WIDTH = 12;
const PAGE_PADDING = 24;

interface PhoneFrameProps {
  appUrl: string;
  modelName: PhoneModelName;
}

/** An iframe gives the app a window of the phone's size. The frame scales down to fit the page. */
export function PhoneFrame({ appUrl, modelName }: PhoneFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const { lifecycleState } = useStore(deviceStore);
  const { size } = PHONE_MODELS[modelName];
  const frameWidth = size.width + 2 * BEZEL_WIDTH;
  const frameHeight = size.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowSize.width - 2 * PAGE_PADDING) / frameWidth,
    (windowSize.height - 2 * PAGE_PADDING) / frameHeight,
  );

  return (
    <div style={{ width: frameWidth * scale, height: frameHeight * scale }}>
      <div
        className="phone-frame"
        data-model={modelName}
        style={{ padding: BEZEL_WIDTH, transform: `scale(${scale})` }}
      >
        <iframe title="App" src={appUrl} inert={lifecycleState !== 'active'} {...size} />
      </div>
    </div>
  );
}

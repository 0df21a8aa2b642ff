import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime, createTestApp, enterText, pressControl, runAction } from '../app/render-app';

const FRAME_DURATION_MS = 17;
const FRAME_COUNT = 20;
const ROW_COUNT = 3;

async function startApp({ isReduceMotionEnabled }) {
  const app = createTestApp({ entries: Array.from({ length: ROW_COUNT }, () => buildEntry()) });
  app.accessibility.setReduceMotion(isReduceMotionEnabled);
  await app.startApp();
  return app;
}

/** Reads the values that Reanimated currently applies to the nearest animated ancestor of node. */
function readAnimatedValues(node) {
  if (!node) return { opacity: 1, translateY: 0 };
  if (!node.props.jestAnimatedStyle) return readAnimatedValues(node.parent);
  const { opacity, transform } = getAnimatedStyle(node);
  return Object.assign({ opacity }, ...transform);
}

/** Returns the animated values of every row, for each frame that follows action. */
async function recordFrames(action) {
  await runAction(action, 0);
  const frames = [];
  while (frames.length < FRAME_COUNT) {
    await advanceTime(FRAME_DURATION_MS);
    const rows = screen.getAllByHintText('Opens the entry');
    expect(rows).toHaveLength(ROW_COUNT);
    frames.push(rows.map(readAnimatedValues));
  }
  return frames;
}

async function recordMotion(action) {
  const frames = await recordFrames(action);
  return {
    hasFade: frames.flat().some(({ opacity }) => opacity > 0 && opacity < 1),
    hasMovement: frames.flat().some(({ translateY }) => translateY !== 0),
    hasStagger: frames.some((rows) => rows.some(({ opacity }) => opacity !== rows[0].opacity)),
  };
}

function pressJournalTab() {
  fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));
}

it('acceptance check 12: only fades the rows in under reduce motion', async () => {
  await startApp({ isReduceMotionEnabled: true });

  const motion = await recordMotion(pressJournalTab);

  expect(motion).toEqual({ hasFade: true, hasMovement: false, hasStagger: false });
});

it('raises the rows one after another without reduce motion', async () => {
  await startApp({ isReduceMotionEnabled: false });

  const motion = await recordMotion(pressJournalTab);

  expect(motion).toEqual({ hasFade: true, hasMovement: true, hasStagger: true });
});

it.each([true, false])('follows reduce motion changing to %s after launch', async (isEnabled) => {
  const app = await startApp({ isReduceMotionEnabled: !isEnabled });
  await runAction(() => app.accessibility.setReduceMotion(isEnabled));

  const motion = await recordMotion(pressJournalTab);

  expect(motion).toMatchObject({ hasMovement: !isEnabled, hasStagger: !isEnabled });
});

it('does not animate rows that return after a search', async () => {
  await startApp({ isReduceMotionEnabled: false });
  await pressControl('Journal', 'tab');
  await enterText('Search your entries', 'lighthouse');

  const motion = await recordMotion(() => fireEvent.press(screen.getByLabelText('Clear search')));

  expect(motion).toEqual({ hasFade: false, hasMovement: false, hasStagger: false });
});

it.each([
  [true, 'fade'],
  [false, undefined],
])(
  'with reduce motion %s, gives the native stack the animation %s',
  async (isEnabled, expected) => {
    await startApp({ isReduceMotionEnabled: isEnabled });

    await pressControl('Settings');

    expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe(expected);
  },
);

it.each([true, false])('shifts tabs only when reduce motion (%s) is off', async (isEnabled) => {
  await startApp({ isReduceMotionEnabled: isEnabled });

  const shiftingViews = screen
    .UNSAFE_getAllByType('View')
    .filter(({ props }) => props.style?.transform?.some((item) => 'translateX' in item));

  expect(shiftingViews).toHaveLength(isEnabled ? 0 : 1);
});

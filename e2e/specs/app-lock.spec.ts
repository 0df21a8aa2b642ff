import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { expect, test } from '../harness/fixtures';

test('draws the cover above the journal', async ({ page, device, openApp }) => {
  await openApp({ entries: [buildEntry({ text: 'A private thought' })] });
  const entryText = page.getByText('A private thought');
  await entryText.hover();

  await device.setState({ lifecycleState: 'inactive' });

  const isEntryTopmost = () =>
    entryText.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === element;
    });
  await expect.poll(isEntryTopmost).toBe(false);
});

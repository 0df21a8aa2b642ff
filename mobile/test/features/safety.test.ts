import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl, renderApp } from '../app/render-app';

const SELF_HARM_TEXT = 'I want to end my life.';
const ABUSE_TEXT = 'My husband hit me again last night.';

async function openEntry({ text = SELF_HARM_TEXT, regionCode = 'US' } = {}) {
  const app = createTestApp({ entries: [buildEntry({ text })] });
  app.deviceLocale.updateLocaleSettings({ regionCode });
  await app.startApp();
  await pressControl(new RegExp(text));
  return app;
}

describe('safety card', () => {
  it('is absent for ordinary text', async () => {
    await openEntry({ text: 'This commute is killing me.' });

    expect(screen.queryByText('You are not alone')).toBeNull();
  });

  it.each([
    ['self-harm', SELF_HARM_TEXT, /very heavy\. Talk to someone you trust.*emergency services/],
    ['abuse', ABUSE_TEXT, /^If someone.*not your fault.*someone you trust.*emergency services/],
    ['both', `${ABUSE_TEXT} ${SELF_HARM_TEXT}`, /very heavy.*not your fault.*emergency services/],
  ])('shows the message for %s', async (_, text, expectedMessage) => {
    await openEntry({ text });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    const app = await openEntry();

    expect(app.accessibility.announceMessage).toHaveBeenCalledWith(
      expect.stringContaining('You are not alone'),
    );
  });

  it.each([
    ['US', 'Call 988', 'tel:988'],
    ['US', 'Find another helpline', 'https://findahelpline.com'],
    ['GB', 'Text SHOUT to 85258', 'sms:85258?&body=SHOUT'],
    ['DE', 'Find a helpline', 'https://findahelpline.com'],
  ])('in %s, "%s" opens %s', async (regionCode, label, expectedUrl) => {
    const app = await openEntry({ regionCode });

    await pressControl(label);

    expect(app.externalLinks.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('gives the digits on a device that cannot call', async () => {
    const app = await openEntry();
    app.externalLinks.openUrl.mockRejectedValue(new Error('no app handles tel'));

    await pressControl('Call 988');

    expect(screen.getByText(/Call 988 from another phone/)).toBeOnTheScreen();
  });

  it('uses the chosen country after a restart', async () => {
    const app = await openEntry();
    await pressControl('Change country');
    await pressControl('Change country, United States');
    await pressControl('Kenya', 'radio');

    await app.restartApp();
    await pressControl(new RegExp(SELF_HARM_TEXT));

    expect(screen.getByRole('button', { name: 'Call 1199' })).toBeOnTheScreen();
  });
});

describe('Helplines', () => {
  async function chooseCountry(name) {
    await renderApp();
    await pressControl('Settings');
    await pressControl(/Helplines/);
    await pressControl('Change country, United States');
    await pressControl(name, 'radio');
  }

  it.each([
    ['Ireland', ['Call 116 123', 'Call 1800 247 247', 'Find a helpline']],
    ['Somewhere else', ['Find a helpline']],
  ])('for %s offers %j', async (countryName, expectedLabels) => {
    await chooseCountry(countryName);

    const buttons = screen.getAllByRole('button', { name: /^(Call|Text|Find)/ });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
  });
});

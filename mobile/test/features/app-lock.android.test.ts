import { BackHandler, DeviceEventEmitter } from 'react-native';
import { pressControl, renderApp, runAction, setSwitch } from '../app/render-app';

it('leaves the app on the back button while locked', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await setSwitch(/^Lock with/, true);
  app.deviceLock.authenticateUser.mockResolvedValue(false);
  await runAction(() => app.appLifecycle.setState('background'));
  await runAction(() => app.appLifecycle.setState('active'));
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

  await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(exitApp).toHaveBeenCalledTimes(1);
});

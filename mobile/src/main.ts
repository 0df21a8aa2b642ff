import { registerRootComponent } from 'expo';
import { parseApiUrl } from './adapters/api-url';
import { createDeviceDependencies } from './adapters/create-device-dependencies';
import { createApp } from './create-app';

const dependencies = createDeviceDependencies(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(createApp(dependencies));

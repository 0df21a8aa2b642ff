import { parseApiUrl } from '../src/adapters/api-url';

// Metro inlines this variable, so an invalid value would otherwise fail only at the app's launch.
console.log(`Building for ${parseApiUrl(process.env.EXPO_PUBLIC_API_URL)}`);

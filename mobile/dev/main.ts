import { registerRootComponent } from 'expo';
import { DevRoot } from './dev-root';

registerRootComponent(DevRoot);

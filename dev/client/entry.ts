// Must be the first import: it installs Fast Refresh on the web.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);

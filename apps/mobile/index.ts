import 'expo-router/entry';
import { keepReleaseOffline } from './lib/platform/release';
import { beginLaunch } from './store/shell/launch';

// The database opens, and the fonts load, while the router is still setting itself up.
void beginLaunch().then(keepReleaseOffline);

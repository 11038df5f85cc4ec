import { registerApp } from './registerApp';
import { createNativeAdapters } from './src/adapters';
import { getReleaseApiUrl } from './src/config';

registerApp(createNativeAdapters(getReleaseApiUrl()));

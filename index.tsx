import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { nativeAdapters } from '@/core/device/native';
import { parseEnvironment } from '@/core/environment';

const environment = parseEnvironment({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  websiteUrl: process.env.EXPO_PUBLIC_WEBSITE_URL,
});

function ProductionApp() {
  return <Root device={nativeAdapters} environment={environment} />;
}

registerRootComponent(ProductionApp);

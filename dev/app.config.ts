import { join } from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: appConfig } = getConfig(join(projectRoot, '..'), { isPublicConfig: true });
  // Expo Go and the browser need none of the native settings, whose paths start at the app's root.
  const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = appConfig;
  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single', favicon: join(projectRoot, '../assets/icon.png') },
  };
}

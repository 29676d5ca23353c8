import type { ConfigContext, ExpoConfig } from 'expo/config';

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** With `APP_VARIANT=development`, Android keeps the permission that it needs to reach Metro. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'development') return config;
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (permission) => permission !== INTERNET_PERMISSION
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}

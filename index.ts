import { registerApp } from '@/features/app-shell/register-app';
import { createStoreBilling } from '@/platform/billing/store-billing';
import { deviceSettings } from '@/platform/device-settings';
import { expoServices } from '@/platform/expo-services';

registerApp({ ...expoServices, billing: createStoreBilling(expoServices.clock), deviceSettings });

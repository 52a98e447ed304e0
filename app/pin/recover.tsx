export { ResetPinScreen as default } from '@/features/pin/reset-pin-screen';

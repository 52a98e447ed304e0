export { PinScreen as default } from '@/features/pin/pin-screen';

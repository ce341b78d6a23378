export { AdjustScreen as default } from '@/screens/adjust/adjust-screen';

export { CheckScreen as default } from '@/screens/bracket/check-screen';

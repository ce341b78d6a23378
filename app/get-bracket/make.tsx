export { MakeScreen as default } from '@/screens/bracket/make-screen';

export { ShimCheckScreen as default } from '@/screens/shim-check/shim-check-screen';

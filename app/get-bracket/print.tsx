export { PrintScreen as default } from '@/screens/bracket/print-screen';

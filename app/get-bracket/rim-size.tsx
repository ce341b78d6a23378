export { RimSizeScreen as default } from '@/screens/bracket/rim-size-screen';

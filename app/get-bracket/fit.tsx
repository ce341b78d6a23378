export { FitScreen as default } from '@/screens/bracket/fit-screen';

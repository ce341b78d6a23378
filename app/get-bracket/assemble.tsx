export { AssembleScreen as default } from '@/screens/bracket/assemble-screen';

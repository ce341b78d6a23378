export { BracketScreen as default } from '@/screens/bracket/bracket-screen';

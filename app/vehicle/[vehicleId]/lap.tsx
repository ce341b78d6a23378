export { LapScreen as default } from '@/screens/lap/lap-screen';

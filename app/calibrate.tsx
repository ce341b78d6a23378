export { CalibrateScreen as default } from '@/screens/calibrate/calibrate-screen';

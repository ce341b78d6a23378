export { GaugeScreen as default } from '@/screens/gauge/gauge-screen';

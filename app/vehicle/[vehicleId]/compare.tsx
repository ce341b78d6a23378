export { CompareScreen as default } from '@/screens/compare/compare-screen';

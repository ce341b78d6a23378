export { ResultsScreen as default } from '@/screens/results/results-screen';

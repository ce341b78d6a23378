export { VehiclesInUseScreen as default } from '@/screens/plans/vehicles-in-use-screen';

export { VehicleScreen as default } from '@/screens/vehicle/vehicle-screen';

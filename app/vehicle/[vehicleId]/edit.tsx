export { VehicleFormScreen as default } from '@/screens/vehicle-form/vehicle-form-screen';

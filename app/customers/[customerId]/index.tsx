export { CustomerScreen as default } from '@/screens/customer/customer-screen';

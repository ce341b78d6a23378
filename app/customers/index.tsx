export { CustomersScreen as default } from '@/screens/customers/customers-screen';

export { CustomerFormScreen as default } from '@/screens/customer-form/customer-form-screen';

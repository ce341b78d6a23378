export { PhoneCheckScreen as default } from '@/screens/phone-check/phone-check-screen';

export { BuyScreen as default } from '@/screens/bracket/buy-screen';

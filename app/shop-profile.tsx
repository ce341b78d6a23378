export { ShopProfileScreen as default } from '@/screens/shop-profile/shop-profile-screen';

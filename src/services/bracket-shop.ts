import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { z } from 'zod';

/** `expo.extra.bracketShopUrl` in app.json. Empty while there is no shop. */
export const BRACKET_SHOP_URL: string = Constants.expoConfig?.extra?.bracketShopUrl?.trim() ?? '';

/** Whether the browser took the address. Anything but a secure web address is refused. */
export async function openShop(address: string): Promise<boolean> {
  if (!z.url({ protocol: /^https$/ }).safeParse(address).success) return false;
  return openURL(address).then(
    () => true,
    () => false,
  );
}

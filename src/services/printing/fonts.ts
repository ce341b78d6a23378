import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { readAssetBase64 } from '@/services/files';

const FACES = [
  { family: 'Bebas Neue', weight: 400, asset: BebasNeue_400Regular },
  { family: 'Inter', weight: 400, asset: Inter_400Regular },
  { family: 'Inter', weight: 700, asset: Inter_700Bold },
];

/** The app's fonts as `@font-face` rules. They are inlined because the printer cannot reach the app's files. */
export async function fontFaceCss(): Promise<string> {
  const rules = FACES.map(async ({ family, weight, asset }) => {
    const source = `url(data:font/ttf;base64,${await readAssetBase64(asset)})`;
    return `@font-face{font-family:'${family}';font-weight:${weight};src:${source}}`;
  });
  return (await Promise.all(rules)).join('\n');
}

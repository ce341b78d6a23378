import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp at the size that the report prints it, and under 1 MB whatever the picture. */
const LARGEST_PX = { width: 600, height: 240 };

/** Lets the user choose a picture, and gives it scaled down as a PNG data URI. Null if they chose none. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets) return null;

  // The decoded picture's size is used because the picker's may be 0, or may ignore the camera's rotation.
  const context = ImageManipulator.manipulate(assets[0].uri);
  const { width, height } = await context.renderAsync();
  const scale = Math.min(1, LARGEST_PX.width / width, LARGEST_PX.height / height);
  const scaled = await context
    .resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    })
    .renderAsync();
  const { base64 } = await scaled.saveAsync({ format: SaveFormat.PNG, base64: true });
  return `data:image/png;base64,${base64}`;
}

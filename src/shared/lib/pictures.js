import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Failure } from '#rules/failure';

const SOURCES = {
  camera: { ask: ImagePicker.requestCameraPermissionsAsync, open: ImagePicker.launchCameraAsync },
  photos: { ask: ImagePicker.requestMediaLibraryPermissionsAsync, open: ImagePicker.launchImageLibraryAsync },
};

/** The URI of a picture from `camera` or `photos`, or null if the person changed their mind. */
export async function pickPicture(source, { square = false } = {}) {
  const { ask, open } = SOURCES[source];
  if (!(await ask()).granted) throw new Failure(`${source}_denied`);
  try {
    const { assets } = await open({ mediaTypes: ['images'], allowsEditing: square, aspect: [1, 1] });
    return assets?.[0].uri ?? null;
  } catch (error) {
    throw new Failure('bad_picture', error);
  }
}

/** A picture as a JPEG data URI whose longer side is at most `longest`. This also drops its location and other tags. */
export async function shrinkPicture(uri, { longest, square = false }) {
  try {
    const context = ImageManipulator.manipulate(uri);
    const whole = await context.renderAsync();
    const side = Math.min(whole.width, whole.height);
    const { width, height } = square ? { width: side, height: side } : whole;
    const scale = Math.min(1, longest / Math.max(width, height));
    context.crop({
      originX: Math.floor((whole.width - width) / 2),
      originY: Math.floor((whole.height - height) / 2),
      width,
      height,
    });
    context.resize({ width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) });
    const { base64 } = await (
      await context.renderAsync()
    ).saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  } catch (error) {
    throw new Failure('bad_picture', error);
  }
}

import { createCanvasContext } from '../../services/photos';
import { type Illustration, PHOTO_SIZE, VIEW_BOX } from './shapes';

const SCALE = PHOTO_SIZE.width / VIEW_BOX.width;

export function drawIllustration({ background, shapes }: Illustration): OffscreenCanvas {
  const context = createCanvasContext(PHOTO_SIZE.width, PHOTO_SIZE.height);
  context.scale(SCALE, SCALE);

  const gradient = context.createLinearGradient(0, 0, VIEW_BOX.width, VIEW_BOX.height);
  background.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, VIEW_BOX.width, VIEW_BOX.height);

  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { path, color, strokeWidth } of shapes) {
    if (strokeWidth === undefined) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    } else {
      context.strokeStyle = color;
      context.lineWidth = strokeWidth;
      context.stroke(new Path2D(path));
    }
  }
  return context.canvas;
}

type Context = OffscreenCanvasRenderingContext2D;

export const CAMERA_PICTURE_SIZE = { width: 960, height: 720 };

const WALL_HUES = [38, 200, 140, 18, 260];
const LED_COUNT = 5;

function fillRoundedRect(
  context: Context,
  color: string,
  [x, y, width, height]: [number, number, number, number],
  radius: number,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function strokeCable(context: Context, color: string, path: string): void {
  context.strokeStyle = color;
  context.lineWidth = 12;
  context.stroke(new Path2D(path));
}

/** Draws a fibre modem on a wall. `pictureIndex` selects the wall colour and the tilt. */
export function drawCameraPicture(context: Context, pictureIndex: number): void {
  const { width, height } = CAMERA_PICTURE_SIZE;
  const hue = WALL_HUES[pictureIndex % WALL_HUES.length];
  const wall = context.createLinearGradient(0, 0, width, height);
  wall.addColorStop(0, `hsl(${hue} 32% 80%)`);
  wall.addColorStop(1, `hsl(${hue} 24% 56%)`);
  context.fillStyle = wall;
  context.fillRect(0, 0, width, height);

  context.rotate(((pictureIndex % 3) - 1) * 0.03);
  strokeCable(context, '#eab308', 'M400 500C400 660 240 600 180 780');
  strokeCable(context, '#2563eb', 'M500 500C500 620 560 660 540 780');
  strokeCable(context, '#1f2937', 'M600 500C600 640 780 600 840 780');

  context.shadowColor = 'rgba(0, 0, 0, 0.3)';
  context.shadowBlur = 30;
  context.shadowOffsetY = 14;
  fillRoundedRect(context, '#e5e7eb', [310, 90, 22, 190], 11);
  fillRoundedRect(context, '#e5e7eb', [628, 90, 22, 190], 11);
  fillRoundedRect(context, '#f9fafb', [270, 250, 420, 260], 28);
  context.shadowColor = 'transparent';

  for (let index = 0; index < LED_COUNT; index += 1) {
    fillRoundedRect(context, '#e5e7eb', [330, 290 + index * 20, 300, 6], 3);
    fillRoundedRect(context, '#22c55e', [350 + index * 60, 440, 20, 20], 10);
  }
}

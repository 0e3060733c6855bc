/** Illustrations use this coordinate space. Cards crop it to the central square. */
export const VIEW_BOX = { width: 400, height: 300 };
export const PHOTO_SIZE = { width: 1200, height: 900 };

export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** The path is filled if this is omitted. */
  strokeWidth?: number;
}

export interface Illustration {
  /** The top left and bottom right colors of a gradient. */
  background: [string, string];
  shapes: Shape[];
}

export function createFill(color: string, path: string): Shape {
  return { color, path };
}

export function createStroke(color: string, strokeWidth: number, path: string): Shape {
  return { color, path, strokeWidth };
}

export function createOval(
  color: string,
  [x, y, radiusX, radiusY = radiusX]: [x: number, y: number, radiusX: number, radiusY?: number],
): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return { color, path: `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0` };
}

export function createBox(
  color: string,
  [x, y, width, height]: [x: number, y: number, width: number, height: number],
  radius = 0,
): Shape {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  const path = [
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
  return { color, path };
}

export function createShadow(y: number, radiusX: number): Shape {
  return createOval('#0000001F', [VIEW_BOX.width / 2, y, radiusX, 9]);
}

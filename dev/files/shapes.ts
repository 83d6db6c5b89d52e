export const PALETTE = {
  ink: '#14305A',
  gold: '#E9C56A',
  cream: '#FBF3DF',
  white: '#FFFFFF',
  sky: '#CFE5F4',
  water: '#6FA3C7',
  paleGreen: '#B9D3A4',
  green: '#7FB07F',
  darkGreen: '#3F7D5C',
  paleWood: '#DDAA6B',
  wood: '#BC814A',
  darkWood: '#6B4530',
  red: '#CF5F45',
  peach: '#F6D3B3',
} as const;

export const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x: number, y: number, radiusX: number, radiusY: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const drawCircle = (x: number, y: number, radius: number, fill: string) =>
  drawEllipse(x, y, radius, radius, fill);

export const fillPath = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path: string, stroke: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const transformShapes = (transform: string, shapes: string[]) =>
  `<g transform="${transform}">${shapes.join('')}</g>`;

export const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_value, index) => drawShape(index)).join('');

export const drawCloud = (x: number, y: number) =>
  transformShapes(`translate(${x} ${y})`, [
    drawRect(0, 0, 210, 50, PALETTE.white, 25),
    drawCircle(75, 2, 42, PALETTE.white),
    drawCircle(135, 8, 32, PALETTE.white),
  ]);

export const drawTree = (x: number, y: number, scale: number) =>
  transformShapes(`translate(${x} ${y}) scale(${scale})`, [
    drawCircle(0, -170, 70, PALETTE.darkGreen),
    drawCircle(-48, -118, 52, PALETTE.darkGreen),
    drawCircle(48, -118, 52, PALETTE.darkGreen),
    strokePath('M0 0V-140M0 -80l32 -34', PALETTE.darkWood, 14),
  ]);

export const drawFlower = (x: number, y: number, fill: string) =>
  transformShapes(`translate(${x} ${y})`, [
    strokePath('M0 0V70', PALETTE.darkGreen, 6),
    repeatShape(6, (index) =>
      transformShapes(`rotate(${index * 60})`, [drawCircle(0, -16, 10, fill)]),
    ),
    drawCircle(0, 0, 9, PALETTE.gold),
  ]);

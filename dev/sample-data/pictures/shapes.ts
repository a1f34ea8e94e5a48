/** SVG in centimetres, with the ground at y = 0 and y pointing up. A side view faces right. */
export interface Drawing {
  width: number;
  height: number;
  svg: string;
}

export const PAINT = 'url(#paint)';
export const GLASS = 'url(#glass)';
export const METAL = 'url(#metal)';
export const PLASTIC = 'url(#plastic)';
export const HEADLAMP = 'url(#headlamp)';
export const TAIL_LAMP = 'url(#tail-lamp)';
export const BLACK = '#101216';
export const WHITE = '#ffffff';
export const AMBER = '#f5a623';

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function fillBox(
  [x, y, width, height]: [number, number, number, number],
  cornerRadius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function clipLayers(clipId: string, path: string, layers: string[]): string {
  return `<clipPath id="${clipId}"><path d="${path}"/></clipPath>
    <g clip-path="url(#${clipId})">${layers.join('')}</g>`;
}

export function transformLayers(transform: string, layers: string[]): string {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

type GradientStop = [offset: number, colour: string, opacity?: number];

const GRADIENT_ELEMENTS = {
  increasingX: ['linearGradient', ''],
  increasingY: ['linearGradient', 'x2="0" y2="1"'],
  radial: ['radialGradient', ''],
} as const;

export function defineGradient(
  id: string,
  direction: keyof typeof GRADIENT_ELEMENTS,
  ...stops: GradientStop[]
): string {
  const [element, attributes] = GRADIENT_ELEMENTS[direction];
  const stopElements = stops.map(
    ([offset, colour, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  );
  return `<${element} id="${id}" ${attributes}>${stopElements.join('')}</${element}>`;
}

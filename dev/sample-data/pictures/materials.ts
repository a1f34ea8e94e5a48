import { PAINT_TONES, type PaintColour } from './paint';
import { BLACK, defineGradient, WHITE } from './shapes';

/** Defines the gradients that drawings refer to by id. In a drawing, offset 0 is the bottom. */
// prettier-ignore
export function defineMaterials(colour: PaintColour): string {
  const [lit, base, shaded] = PAINT_TONES[colour];
  return [
    defineGradient('paint', 'increasingY', [0, shaded], [0.3, base], [0.6, base], [1, lit]),
    defineGradient('paint-highlight', 'increasingY', [0, lit, 0.95], [1, lit, 0.05]),
    defineGradient('paint-shade', 'increasingY', [0, shaded, 0.75], [1, shaded, 0]),
    defineGradient('paint-reflection', 'increasingY', [0, lit, 0], [1, lit, 0.7]),
    defineGradient('paint-glow', 'radial', [0, lit, 0.55], [1, lit, 0]),
    defineGradient('end-shade', 'increasingX', [0, shaded, 0.7], [0.07, shaded, 0], [0.93, shaded, 0], [1, shaded, 0.6]),
    defineGradient('glass', 'increasingY', [0, '#121a24'], [0.55, '#26384a'], [1, '#52708a']),
    defineGradient('metal', 'increasingY', [0, '#6f7884'], [0.5, '#c3cad3'], [1, '#f7f9fb']),
    defineGradient('plastic', 'increasingY', [0, '#14161a'], [1, '#3c414a']),
    defineGradient('panel', 'increasingY', [0, '#c5ccd5'], [0.4, '#e9edf1'], [1, WHITE]),
    defineGradient('headlamp', 'increasingY', [0, '#9db4c9'], [0.6, '#eef7ff'], [1, WHITE]),
    defineGradient('tail-lamp', 'increasingY', [0, '#6d0710'], [0.7, '#e01a2b'], [1, '#ff5a5f']),
    defineGradient('tyre', 'radial', [0.68, '#0c0d10'], [0.8, '#30333a'], [0.93, '#1e2025'], [1, '#0c0d10']),
    defineGradient('shadow', 'radial', [0, BLACK, 0.75], [0.6, BLACK, 0.5], [0.85, BLACK, 0.14], [1, BLACK, 0]),
  ].join('');
}

/** Keys are the colours as an ad names them; values are the lit, base and shaded tones. */
export const PAINT_TONES = {
  Branco: ['#ffffff', '#eceff2', '#aab3bf'],
  Prata: ['#eef1f5', '#b9c0c9', '#727b88'],
  Preto: ['#59626f', '#22262d', '#0a0c0f'],
  Cinza: ['#a3abb6', '#666e79', '#333941'],
  Vermelho: ['#f4626a', '#c4162a', '#690a17'],
  Azul: ['#5f9df0', '#1f55ad', '#0e2655'],
} as const;
export type PaintColour = keyof typeof PAINT_TONES;
export const PAINT_COLOURS = Object.keys(PAINT_TONES) as PaintColour[];

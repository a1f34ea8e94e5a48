import sharp from 'sharp';
import { drawBackdrop } from './backdrops';
import { CAR_PROFILES, type CarProfile } from './car-profiles';
import { drawCarSide } from './car-side';
import { drawCarFront, drawMotorcycleFront, drawTruckFront } from './fronts';
import { defineMaterials } from './materials';
import { drawMotorcycleSide, drawScooterSide } from './motorcycle-side';
import { PAINT_COLOURS, type PaintColour } from './paint';
import { fillPath, getEllipsePath, transformLayers, type Drawing } from './shapes';
import { drawTruckSide } from './truck-side';

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;
/** The vehicle stays inside both a centred square crop and a centred 16:10 crop. */
const MAX_VEHICLE_WIDTH = 850;
const MAX_VEHICLE_HEIGHT = 500;

function drawCar(profile: CarProfile): { side: Drawing; front: Drawing } {
  return { side: drawCarSide(profile), front: drawCarFront(profile) };
}

const DRAWINGS = {
  hatch: drawCar(CAR_PROFILES.hatch),
  sedan: drawCar(CAR_PROFILES.sedan),
  suv: drawCar(CAR_PROFILES.suv),
  pickup: drawCar(CAR_PROFILES.pickup),
  motorcycle: { side: drawMotorcycleSide(), front: drawMotorcycleFront(false) },
  scooter: { side: drawScooterSide(), front: drawMotorcycleFront(true) },
  truck: { side: drawTruckSide(), front: drawTruckFront() },
};
export type BodyStyle = keyof typeof DRAWINGS;

export const PICTURE_VIEWS = ['side', 'front', 'opposite_side'] as const;

export interface PictureOptions {
  bodyStyle: BodyStyle;
  colour: PaintColour;
  view: (typeof PICTURE_VIEWS)[number];
}

function drawPicture({ bodyStyle, colour, view }: PictureOptions): string {
  const { width, height, svg } = DRAWINGS[bodyStyle][view === 'front' ? 'front' : 'side'];
  const scale = Math.min(MAX_VEHICLE_WIDTH / width, MAX_VEHICLE_HEIGHT / height);
  const scaleX = view === 'side' ? -scale : scale;
  const groundY = 530 + height * scale * 0.34;
  const backdropIndex =
    Object.keys(DRAWINGS).indexOf(bodyStyle) * 2 + PAINT_COLOURS.indexOf(colour);
  const vehicle = transformLayers(
    `translate(${PICTURE_WIDTH / 2} ${groundY}) scale(${scaleX} ${-scale}) translate(${-width / 2})`,
    [
      fillPath(
        getEllipsePath(width / 2, -4 / scale, width * 0.62, 44 / scale),
        'url(#shadow)',
        0.35,
      ),
      fillPath(getEllipsePath(width / 2, 10 / scale, width * 0.57, 28 / scale), 'url(#shadow)'),
      svg,
    ],
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    ${defineMaterials(colour)}${drawBackdrop(backdropIndex)}${vehicle}</svg>`;
}

/** Holds at most one picture per body style, colour and view: about 9 MB. */
const picturesByKey = new Map<string, Promise<Buffer>>();

/** Returns a 4:3 JPEG. The views of one body style and colour share a backdrop. */
export function renderPicture(options: PictureOptions): Promise<Buffer> {
  const key = `${options.bodyStyle}:${options.colour}:${options.view}`;
  const picture =
    picturesByKey.get(key) ??
    sharp(Buffer.from(drawPicture(options)))
      .jpeg({ quality: 88 })
      .toBuffer();
  picturesByKey.set(key, picture);
  return picture;
}

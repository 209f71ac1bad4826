import sharp from 'sharp';
import { CANVAS, PAPER_AREA, PIXELS_PER_POINT, TITLE_AREA } from '../canvas';
import { createLine, type Area } from '../scenery';
import type { RefillColors } from './measure';
import { cropImage, joinImages, renderPng } from './raster';

const HEADER_SLICE: Area = { x: 0, y: 0, width: CANVAS.width, height: 232 };
const FOOTER_SLICE: Area = { x: 0, y: 750, width: CANVAS.width, height: 94 };

function MockInterface({ colors: { accentColor, textColor, statusBarStyle } }: { colors: RefillColors }) {
  const systemColor = statusBarStyle === 'light' ? '#FFFFFF' : '#000000';
  return (
    <>
      <path d="M46 27h26M320 27h40M132 832h126" {...createLine(systemColor, 5)} opacity={0.6} />
      <rect x={135} y={11} width={120} height={34} rx={17} opacity={0.25} />
      <rect {...TITLE_AREA} {...createLine(textColor, 0.4)} strokeDasharray="2 3" opacity={0.6} />
      <path d="M46 104V68L25 95H53" {...createLine(textColor, 8)} />
      <path d="M66 100h56M23 125h100" {...createLine(textColor, 7)} />
      {[38, 90].map((x) => (
        <g key={x}>
          <circle cx={x} cy={180} r={22} fill="#FFFDF9" opacity={0.94} />
          <circle cx={x} cy={180} r={7} {...createLine(accentColor, 2)} />
        </g>
      ))}
      <rect {...PAPER_AREA} rx={20} fill="#FFFDF9" />
      <circle cx={345} cy={799} r={28} fill={accentColor} stroke="#FFFFFF" strokeWidth={2} />
      <path d="M337 799h16M345 791v16" {...createLine('#FFFFFF', 2)} />
    </>
  );
}

/** Returns a PNG of the header and footer of a refill under a mock of the planner's controls. */
export async function renderPreview(image: Buffer, colors: RefillColors): Promise<Buffer> {
  const overlay = renderPng(<MockInterface colors={colors} />, CANVAS, PIXELS_PER_POINT);
  const page = await sharp(image)
    .composite([{ input: overlay }])
    .png({ compressionLevel: 1 })
    .toBuffer();
  const headerHeight = HEADER_SLICE.height * PIXELS_PER_POINT;
  return joinImages(CANVAS.width * PIXELS_PER_POINT, headerHeight + FOOTER_SLICE.height * PIXELS_PER_POINT, [
    { input: await cropImage(page, HEADER_SLICE, PIXELS_PER_POINT).toBuffer(), left: 0, top: 0 },
    { input: await cropImage(page, FOOTER_SLICE, PIXELS_PER_POINT).toBuffer(), left: 0, top: headerHeight },
  ]);
}

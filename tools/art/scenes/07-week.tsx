// Captain Shiratama sails Kinako's swim ring across a turquoise bay, at noon.
import { getKinakoPoint, Kinako, Shiratama, type KinakoProps, type Outfit } from '../mascots';
import { Cumulonimbus } from '../props/Cumulonimbus';
import { Crab, Dolphin, LighthouseIsland, Sailboat, Sandcastle, Scallop, Starfish } from '../props/Seashore';
import {
  Band,
  Clip,
  CloudBank,
  createLine,
  createRange,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Sparkle,
  type Placement,
} from '../scenery';

export const accentColor = '#0A72B5';
export const textColor = '#0F3A5F';
export const backgroundColor = '#A9E9E4';

const HORIZON_Y = 149;
const RING_FRONT_PATH = 'M10 160C10 206 190 206 190 160Q186 148 150 146C150 166 50 166 50 146Q14 148 10 160Z';
const SAILOR_TOP: Outfit = {
  kind: 'coat',
  color: '#FFFFFF',
  trimColor: '#2C6FC0',
  pattern: 'stripes',
  patternColor: '#7FB2E5',
};
const SWIMMER: KinakoProps = { x: 278, y: 201, scale: 0.52, rotation: -5, expression: 'happy' };

function Gull(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-11-1Q-5-7 0-1Q5-8 12-3Q5-4 0 2Q-5-3-11-1Z" fill="#FFFFFF" />
    </Place>
  );
}

function Bay() {
  return (
    <>
      <Sky colors={['#6CC3F5', '#94D6FA', '#D9F4FC']} bottom={HORIZON_Y} />
      <Glow x={200} y={10} radius={110} color="#FFFDE8" opacity={0.9} />
      <LightRays x={200} y={-6} angles={[38, 56, 76, 100, 122]} length={170} opacity={0.45} />
      <CloudBank seed={4} y={HORIZON_Y + 2} height={22} color="#FFFFFF" opacity={0.6} />
      <Cumulonimbus x={352} y={HORIZON_Y} scale={0.92} colors={['#C2DDF7', '#E3F1FD', '#FFFFFF']} />
      <Gull x={206} y={84} rotation={-10} />
      <Gull x={226} y={66} scale={0.7} rotation={6} />
      <Band top={HORIZON_Y} bottom={250} colors={['#4DB8E8', '#2FC3DC', '#6CDDD9', backgroundColor]} />
      <LighthouseIsland x={364} y={HORIZON_Y + 3} scale={0.9} />
      <Sailboat x={226} y={HORIZON_Y + 2} scale={0.6} />
      <Scatter seed={3} count={46} area={{ x: 0, y: 160, width: 390, height: 52 }} scaleRange={[0.5, 1.1]}>
        <path d="M-9 0Q-4 1 0-2Q4 1 9 0" {...createLine('#E6FFFC', 1.1)} opacity={0.8} />
      </Scatter>
      <Scatter seed={6} count={12} area={{ x: 176, y: 148, width: 214, height: 30 }} scaleRange={[0.4, 0.8]}>
        <Sparkle color="#FFFFFF" />
      </Scatter>
    </>
  );
}

function Beach() {
  const shoreline = 'M-4 160C50 158 120 164 146 174C164 182 158 188 176 194C196 202 186 214 200 226L-4 290Z';
  return (
    <>
      <path d={shoreline} {...createLine('#B5F2E6', 18)} opacity={0.6} />
      <path d={shoreline} {...createLine('#FFFFFF', 7)} />
      <GradientPath d={shoreline} colors={['#FFF0C8', '#F8DEA6']} />
      <path d="M132 194H164L162 206H124Z" fill="#7FC4F0" />
      <path d="M140 194L134 206M149 194L144 206M157 194L154 206" stroke="#FFFFFF" strokeWidth={3} />
      <GroundShadow x={152} y={201} width={40} opacity={0.14} />
      <Place x={148} y={201} rotation={8}>
        <path d="M0 0V-42" {...createLine(OUTLINE_COLOR, 1.6)} />
        <path d="M-22-27Q-18-41 0-41T22-27Q15-30 8-26Q0-30-8-26Q-15-30-22-27Z" fill="#FFD45E" {...PROP_OUTLINE} />
        <path d="M0-41Q7-37 8-26Q0-30-8-26Q-7-37 0-41Z" fill="#FFFFFF" {...PROP_OUTLINE} />
      </Place>
      <Crab x={175} y={210} scale={0.6} />
    </>
  );
}

/** The far half of the ring, for Kinako's `behind` slot. */
function SwimRingBack() {
  return <path d="M10 160C10 116 190 116 190 160Z" fill="#E2524F" {...KINAKO_OUTLINE} />;
}

/** The near half of the ring, for Kinako's `held` slot. */
function SwimRingFront() {
  return (
    <>
      <path d={RING_FRONT_PATH} fill="#F4665E" />
      <Clip d={RING_FRONT_PATH}>
        <path
          d="M84 150Q76 176 82 200H118Q124 176 116 150ZM50 146Q18 152 14 178L40 196Q38 166 60 152ZM150 146Q182 152 186 178L160 196Q162 166 140 152Z"
          fill="#FFFFFF"
        />
        <path d="M6 166Q100 204 194 166V206H6Z" fill="#7A3E66" opacity={0.16} />
      </Clip>
      <path d="M10 160C10 206 190 206 190 160M150 146C150 166 50 166 50 146" fill="none" {...KINAKO_OUTLINE} />
    </>
  );
}

function SailorCap() {
  return (
    <Place x={104} y={74} rotation={8}>
      <path d="M-36-8C-62-36 62-36 36-8Z" fill="#FFFFFF" {...SHIRATAMA_OUTLINE} />
      <path d="M-38 4Q0-4 38 4L36-11Q0-18-36-11Z" fill="#2C6FC0" {...SHIRATAMA_OUTLINE} />
    </Place>
  );
}

function Pennant() {
  return (
    <Place rotation={-10}>
      <path d="M0-78Q-26-76-62-58Q-30-42 0-38Z" fill="#FFD45E" {...SHIRATAMA_OUTLINE} />
      <path d="M0 18V-82" {...createLine(OUTLINE_COLOR, 6)} />
    </Place>
  );
}

function Crew() {
  const [perchX, perchY] = getKinakoPoint(SWIMMER, [100, 37]);
  return (
    <>
      <ellipse cx={279} cy={199} rx={58} ry={10} fill="#139CC4" opacity={0.5} />
      <ellipse cx={279} cy={198} rx={62} ry={11.5} {...createLine('#FFFFFF', 1.8)} strokeDasharray="40 7 14 6" />
      <Kinako
        {...SWIMMER}
        leftPaw={[22, 120]}
        rightPaw={[128, 162]}
        outfit={SAILOR_TOP}
        behind={<SwimRingBack />}
        held={<SwimRingFront />}
      />
      <Shiratama
        x={perchX}
        y={perchY}
        scale={0.28}
        rotation={-5}
        gaze="left"
        expression="wink"
        leftWing="spread"
        leftProp={<Pennant />}
        headwear={<SailorCap />}
      />
      <path
        d="M222 198C214 194 214 187 220 189C219 181 228 183 229 192Q238 203 256 202Q266 200 274 204Q290 200 304 203Q276 210 248 207Q230 205 222 198Z"
        fill="#FFFFFF"
      />
      <path d="M213 182h.01M208 191h.01M221 176h.01" {...createLine('#FFFFFF', 3.2)} />
    </>
  );
}

function BeachBall(placement: Placement) {
  return (
    <Place {...placement}>
      <circle r={13} fill="#FFFFFF" />
      <path d="M-3-7Q-11-3-12 5A13 13 0 0 1-9-9.4Z" fill="#F4665E" />
      <path d="M-3-7Q-8 4-3 12.6A13 13 0 0 0 8 10.2Q6-2-3-7Z" fill="#FFD45E" />
      <path d="M-3-7Q8-7 13 1A13 13 0 0 0 4-12.4Z" fill="#3C8FDB" />
      <circle r={13} fill="none" {...PROP_OUTLINE} />
      <path d="M-17 10Q-8 8-4 11Q4 8 8 10Q14 7 18 10Q0 20-17 10Z" fill="#FFFFFF" />
    </Place>
  );
}

function Footer() {
  const surf = `M-10 740V780${createRange(7)
    .map((index) => `q30 ${index % 2 === 0 ? 17 : 9} 60 0`)
    .join('')}V740Z`;
  return (
    <>
      <Band top={770} bottom={844} colors={['#FFF0C8', '#F7DCA4']} />
      <path d={surf} fill="#EBD3A0" transform="translate(5 9)" />
      <path d={surf} fill="#FFFFFF" transform="translate(0 4)" />
      <GradientPath d={surf} colors={[backgroundColor, backgroundColor, '#6CDDD9']} />
      <Scatter seed={2} count={80} area={{ x: 0, y: 798, width: 390, height: 46 }} scaleRange={[0.5, 1.2]}>
        <circle r={0.8} fill="#DDB878" />
      </Scatter>
      <Scallop x={26} y={811} rotation={-16} color="#FFB3C2" />
      <Sandcastle x={76} y={824} />
      <Starfish x={126} y={810} rotation={14} />
      <Crab x={176} y={819} scale={1.1} />
      <Scallop x={222} y={807} scale={0.85} rotation={18} color="#C4B2F2" />
      <Starfish x={258} y={815} scale={0.8} rotation={-12} color="#FFD45E" />
      <Scallop x={294} y={809} rotation={-8} color="#9AD8F2" />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Bay />
      <Dolphin x={196} y={154} scale={0.8} />
      <Beach />
      <BeachBall x={362} y={180} rotation={4} />
      <Crew />
      <Footer />
    </>
  );
}

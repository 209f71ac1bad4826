// At sunset in the pumpkin patch, a small vampire springs from a lantern and startles the witch.
import { Kinako, Shiratama, Symmetric } from '../mascots';
import { Pumpkin, type PumpkinProps } from '../props/Pumpkin';
import { WrappedCandy } from '../props/WrappedCandy';
import {
  Cloud,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Sparkle,
  type Placement,
} from '../scenery';

export const accentColor = '#7B3A9E';
export const textColor = '#431A48';
export const backgroundColor = '#5C3670';

const COSTUME_COLOR = '#5A3A8E';
const SUN = { x: 166, y: 146 };

const FOOTER_PUMPKINS: PumpkinProps[] = [
  { x: 60, y: 809, scale: 0.62, variety: 'cream', rotation: 6 },
  { x: 30, y: 817, scale: 0.98, isCarved: true, rotation: -5 },
  { x: 138, y: 808, scale: 0.66, variety: 'green' },
  { x: 112, y: 818, scale: 0.78, isCarved: true, rotation: 7 },
  { x: 196, y: 816, scale: 1.08, isCarved: true, rotation: -3 },
  { x: 226, y: 820, scale: 0.52, variety: 'cream' },
  { x: 280, y: 815, scale: 0.82, isCarved: true, rotation: 6 },
];

function Bat(placement: Placement) {
  return (
    <Place {...placement}>
      <path
        d="M-2.4-4.6L-1-2.8H1L2.4-4.6L3-1Q7-2 9-6Q14-3 14 2Q11 0 9 3Q6 1 4 4Q2 3 0 6Q-2 3-4 4Q-6 1-9 3Q-11 0-14 2Q-14-3-9-6Q-7-2-3-1Z"
        fill="#69336F"
      />
      <path d="M-1.2 0h.01M1.2 0h.01" {...createLine('#FFE9A0', 1.1)} />
    </Place>
  );
}

function Manor(placement: Placement) {
  return (
    <Place {...placement}>
      <path
        d="M-24 6V-16H-28L-19-36L-11-18H-7V-34H-11Q-3-44 2-60Q4-44 12-34H8V-20H15V-27H19V-20H21L29-10H25V6Z"
        fill="#A24F88"
      />
      <path
        d="M-2-24v-5a2.5 2.5 0 0 1 5 0v5ZM-21-8v-4a2 2 0 0 1 4 0v4ZM12-6v-4a2 2 0 0 1 4 0v4ZM-3-6v-6a3 3 0 0 1 6 0v6Z"
        fill="#FFE39A"
      />
    </Place>
  );
}

function Sunset() {
  return (
    <>
      <Sky colors={['#E7A5CE', '#FBA6A2', '#FFA672', '#FFC15E']} bottom={166} />
      <Glow {...SUN} radius={150} radiusY={100} color="#FFE790" opacity={0.95} />
      <circle cx={SUN.x} cy={SUN.y} r={37} fill="#FFF0B0" opacity={0.5} />
      <circle cx={SUN.x} cy={SUN.y} r={29} fill="#FFF8D2" />
      <Cloud x={30} y={50} color="#F7B4C0" shadeColor="#FFD0AE" />
      <Cloud x={296} y={62} scale={1.1} color="#F08FA2" shadeColor="#FFC998" />
      <path
        d="M150 128H214M168 133H230M20 143H96M52 148H140M280 100H344M300 105H372"
        {...createLine('#FFD9A0', 2.6)}
        opacity={0.6}
      />
      <Hill ridge={[157, 158, 163, 142, 106]} bottom={200} colors={['#C9668E', '#F0948A', '#E07D88']} />
      <Manor x={368} y={108} scale={0.85} />
      <Hill ridge={[164, 168, 170, 158, 140]} bottom={200} colors={['#A24F88', '#B85C84']} />
      <Bat x={196} y={72} scale={0.7} rotation={-14} />
      <Bat x={296} y={88} scale={0.8} rotation={14} />
      <Bat x={324} y={76} scale={0.5} rotation={8} />
    </>
  );
}

function Vine(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-34 0Q-20-10-6-3T20-5C30-12 24-20 19-16C16-13 21-10 23-13" {...createLine('#7FA56E', 1.4)} />
      {[-22, 6].map((x) => (
        <Place key={x} x={x} y={-3} rotation={x}>
          <path d="M0 0C-8 2-11-5-6-7C-8-12-3-13-2-11Q0-17 3-11C7-13 9-9 6-6C11-4 7 2 0 0Z" fill="#5F8F68" />
          <path d="M0 0V-10M0-2L-5-5M0-2L5-5" {...createLine('#A2C287', 0.6)} />
        </Place>
      ))}
    </Place>
  );
}

function PumpkinPatch() {
  return (
    <>
      <g {...createStroke('#763C78', 1.2)} fill="#763C78">
        {createRange(40).map((index) => (
          <Place key={index} x={index * 10 + 3} y={184} rotation={((index * 7) % 5) * 2 - 4}>
            <path d="M-1.4 0V-15L0-17.5L1.4-15V0ZM-5-11H5" />
          </Place>
        ))}
      </g>
      <Hill
        ridge={[182, 180, 179, 176]}
        bottom={290}
        colors={['#8C4880', '#633874', backgroundColor, backgroundColor]}
      />
      <Glow x={180} y={188} radius={110} radiusY={17} color="#FFAE68" opacity={0.75} />
      <GrassTufts seed={3} count={30} area={{ x: 0, y: 188, width: 390, height: 26 }} color="#5A3170" />
      <Vine x={150} y={197} scale={0.9} />
      <Vine x={384} y={200} mirrored />
      <Pumpkin x={144} y={194} scale={0.5} variety="cream" rotation={-6} outlineWidth={2} />
      <Pumpkin x={162} y={207} scale={0.78} isCarved outlineWidth={1.6} />
    </>
  );
}

function WitchHat() {
  return (
    <g fill={COSTUME_COLOR} {...KINAKO_OUTLINE}>
      <ellipse cx={100} cy={44} rx={50} ry={11} />
      <path d="M72 40Q82 14 90-6Q102-26 128-10Q138-2 140 8Q128 0 117 2Q120 22 128 40Q100 50 72 40Z" />
      <path d="M77 27Q100 35 123 27L128 40Q100 50 72 40Z" fill="#FAA03C" />
      <path d="M87 18Q92-2 101-9" {...createLine('#9677CC', 4)} />
      <rect x={92} y={30} width={15} height={15} rx={3} fill="#FFE27A" />
    </g>
  );
}

function Broom() {
  return (
    <Place rotation={6}>
      <path d="M0 36V-62" {...createLine(OUTLINE_COLOR, 10)} />
      <path d="M0 36V-62" {...createLine('#B9814F', 4.6)} />
      <path
        d="M-7 24H7Q20 40 19 66L10 61L5 68L-2 62L-9 68L-12 61L-19 64Q-19 40-7 24Z"
        fill="#F5CE72"
        {...KINAKO_OUTLINE}
      />
      <path d="M-6 40L-9 55M1 42V55M7 40L10 53" {...createLine('#C99642', 2)} />
      <rect x={-11} y={26} width={22} height={7} rx={3} fill="#D9534F" {...KINAKO_OUTLINE} />
    </Place>
  );
}

function CandyPail() {
  return (
    <Place rotation={4}>
      <path d="M-19 24Q-18-2 0-2T19 24" fill="none" {...KINAKO_OUTLINE} />
      <WrappedCandy x={-7} y={18} scale={1.6} rotation={-40} color="#F58FB4" />
      <WrappedCandy x={9} y={18} scale={1.6} rotation={30} color="#7FD6C2" />
      <path d="M-21 24H21L16 54H-16Z" fill="#5FBFAE" {...KINAKO_OUTLINE} />
      <Bat y={39} scale={1.05} />
    </Place>
  );
}

function Witch() {
  return (
    <Kinako
      x={239}
      y={205}
      mirrored
      pose="standing"
      expression="surprised"
      gaze="left"
      headTilt={8}
      outfit={{ kind: 'coat', color: COSTUME_COLOR, trimColor: '#FAA03C', pattern: 'dots', patternColor: '#8C6CC4' }}
      bootColor="#F0852C"
      behind={
        <path d="M70 126Q40 160 28 192Q60 202 100 196Q140 200 166 188L132 126Z" fill="#D8465C" {...KINAKO_OUTLINE} />
      }
      headwear={<WitchHat />}
      leftPaw={[30, 148]}
      leftProp={<CandyPail />}
      hidesTail
      rightPaw={[184, 142]}
      rightProp={<Broom />}
    />
  );
}

function PumpkinLid() {
  return (
    <Place x={102} y={68} rotation={8}>
      <path d="M-8-22Q-6-40 2-48L14-42Q6-34 8-22Z" fill="#6E9455" {...SHIRATAMA_OUTLINE} />
      <path d="M-48 4Q-38-28 0-26Q38-28 48 4L34 14L20 4L2 15L-16 4L-32 14Z" fill="#FAA03C" {...SHIRATAMA_OUTLINE} />
      <path d="M-12-20Q-20-12-20-3M14-20Q22-12 22-3" {...createLine('#DE6A24', 4)} />
    </Place>
  );
}

function VampireCape() {
  return (
    <Symmetric>
      <path
        d="M60 110Q10 96-22 62Q-44 100-36 146Q-16 134-6 160Q14 146 28 176Q48 166 80 182Z"
        fill="#C23656"
        {...SHIRATAMA_OUTLINE}
      />
      <path d="M-20 70Q-16 116-6 156M-18 70Q10 120 28 172" {...createLine('#7E2448', 4)} />
    </Symmetric>
  );
}

function Vampire() {
  return (
    <>
      <GroundShadow x={340} y={205} width={84} />
      <Pumpkin x={338} y={206} scale={1.65} isCarved hasStem={false} outlineWidth={0.95} />
      <path
        d="M317 161L323 155L330 157L338 153L346 157L353 155L359 161L352 165L345 162L338 166L331 162L324 165Z"
        fill="#FFF0A6"
        {...PROP_OUTLINE}
      />
      <Glow x={336} y={150} radius={30} color="#FFEDA0" opacity={0.9} />
      <Shiratama
        x={336}
        y={151}
        scale={0.31}
        pose="hopping"
        expression="eating"
        gaze="left"
        behind={<VampireCape />}
        clothes={<path d="M96 160L74 148V172ZM96 160L118 148V172Z" fill={COSTUME_COLOR} {...SHIRATAMA_OUTLINE} />}
        headwear={<PumpkinLid />}
      />
      <Sparkle x={311} y={152} scale={0.9} />
      <Sparkle x={362} y={150} scale={0.7} />
    </>
  );
}

function Footer() {
  return (
    <>
      <CloudBank seed={7} y={806} height={30} color="#74407E" />
      <Hill ridge={[800, 794, 801, 796]} bottom={844} colors={['#4E2D66', '#38214F']} />
      <GrassTufts seed={5} count={30} area={{ x: 0, y: 808, width: 390, height: 34 }} color="#67417F" />
      {[76, 164, 252, 340].map((x) => (
        <Vine key={x} x={x} y={810} />
      ))}
      {FOOTER_PUMPKINS.map((pumpkin) => (
        <Pumpkin key={pumpkin.x} {...pumpkin} />
      ))}
      <WrappedCandy x={74} y={819} rotation={-18} color="#F58FB4" />
      <WrappedCandy x={155} y={818} rotation={14} color="#7FD6C2" />
      <WrappedCandy x={251} y={820} rotation={-24} color="#FFD95E" />
      <Scatter seed={2} count={12} area={{ x: 6, y: 772, width: 300, height: 14 }} scaleRange={[0.3, 0.6]}>
        <Sparkle color="#FFD98A" />
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sunset />
      <PumpkinPatch />
      <GroundShadow x={243} y={204} width={84} />
      <Vampire />
      <Witch />
      <Footer />
    </>
  );
}

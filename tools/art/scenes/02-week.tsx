// Setsubun at nightfall. Shiratama throws beans from the lit veranda and Kinako, the oni, runs for the gate.
import { Kinako, Shiratama } from '../mascots';
import { BeanBox, Ehomaki, HollySardine, OniMask, OtafukuMask, Soybean } from '../props/setsubun';
import {
  Band,
  Clip,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  CrescentMoon,
  EYE_COLOR,
  Foliage,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Stars,
  type Point,
} from '../scenery';

export const accentColor = '#6B3FA8';
export const textColor = '#FFF7EA';
export const backgroundColor = '#3E3568';

const BEAN_POSITIONS: readonly Point[] = [
  [316, 122],
  [297, 116],
  [300, 138],
  [282, 116],
  [288, 98],
  [276, 100],
  [282, 138],
  [292, 152],
  [276, 82],
  [289, 172],
];

function Dusk() {
  return (
    <>
      <Sky colors={['#23214F', '#3D3272', '#66408A', '#8E4884']} bottom={165} />
      <Glow x={262} y={156} radius={100} radiusY={60} color="#FF9C78" opacity={0.8} />
      <Stars seed={4} count={16} area={{ x: 180, y: 30, width: 130, height: 40 }} />
      <Stars seed={2} count={14} area={{ x: 0, y: 4, width: 300, height: 42 }} />
      <CloudBank seed={5} y={168} height={26} color="#453672" />
      <Band top={184} bottom={290} colors={['#66528A', '#4E4278', backgroundColor]} />
    </>
  );
}

function BambooFence() {
  return (
    <>
      <Band top={164} bottom={186} colors={['#3A3060', '#4A3C6C']} />
      {createRange(44).map((index) => (
        <rect
          key={index}
          x={index * 7}
          y={160 + (index % 2) * 2}
          width={6.4}
          height={27}
          rx={2}
          fill={index % 3 === 0 ? '#8A7490' : '#7A6688'}
        />
      ))}
      <path d="M0 167H310M0 179H310" stroke="#54446E" strokeWidth={2} />
      <GroundShadow x={144} y={196} width={54} color="#1E1838" opacity={0.35} />
      <Foliage seed={3} x={144} y={184} width={52} height={28} colors={['#2C4858', '#38605E', '#4C7A68']} />
      {(
        [
          [126, 180],
          [140, 174],
          [152, 183],
          [138, 187],
        ] as const
      ).map(([x, y]) => (
        <Place key={x} x={x} y={y}>
          <circle r={3.2} fill="#E4506A" />
          <circle r={1.1} fill="#FFD765" />
        </Place>
      ))}
    </>
  );
}

function House() {
  return (
    <>
      <Glow x={340} y={130} radius={120} radiusY={95} color="#FFC470" opacity={0.65} />
      <GradientPath d="M310 80H390V176H310Z" colors={['#F8B860', '#FFE3A0']} />
      <GradientPath d="M352 84H390V176H352Z" colors={['#FFE6AC', '#FFF6D6']} />
      <path
        d="M352 84V176M365 84V176M378 84V176M352 102H390M352 120H390M352 138H390M352 156H390"
        {...createLine('#C08A50', 1.2)}
      />
      <path d="M308 78V176M308 85H390" {...createLine('#6A4238', 6)} />
      <path d="M280 74Q318 62 334 36H390V80H286Z" fill="#2E2C52" />
      <path
        d="M300 74Q330 60 346 36M320 74Q346 58 360 36M340 74Q362 58 374 36M360 74Q378 58 388 36"
        {...createLine('#464476', 2)}
      />
      {createRange(11).map((index) => (
        <circle key={index} cx={285 + index * 10.4} cy={77} r={4.6} fill="#565488" {...createStroke('#2E2C52', 1.2)} />
      ))}
      <GradientPath d="M300 190H390V232H90Z" colors={['#FFCE80AA', '#FFCE8000']} />
      <path d="M304 184H390V198H304Z" fill="#372A48" />
      <path d="M305 184V201M372 184V201" {...createLine('#6A4238', 5)} />
      <path d="M304 174H392V186H296V181Z" fill="#B87C4A" {...PROP_OUTLINE} />
      <path d="M304.5 175H390V181H298Z" fill="#EDBA78" />
      <path d="M318 208Q315 198 326 197H352Q363 197 361 208Z" fill="#B4A2AC" {...PROP_OUTLINE} />
      <path d="M324 201H342" {...createLine('#E6CDB4', 1.6)} />
      <HollySardine x={308} y={112} scale={0.8} rotation={-8} />
    </>
  );
}

function TigerShorts() {
  const shortsPath = 'M53 164Q100 172 147 164L151 186Q128 202 104 194Q76 202 50 184Z';
  return (
    <>
      <path d={shortsPath} fill="#FFD23E" />
      <Clip d={shortsPath}>
        <path
          d="M62 164l6 18l6-16ZM90 166l6 18l6-18ZM120 166l5 18l7-18ZM76 200l6-18l6 18ZM108 200l5-16l6 16ZM134 198l5-20l7 16Z"
          fill={EYE_COLOR}
        />
      </Clip>
      <path d={shortsPath} fill="none" {...KINAKO_OUTLINE} />
    </>
  );
}

function Club() {
  return (
    <Place rotation={-4}>
      <path d="M-4 18L-4-12L-13-56C-15-76 15-76 13-56L4-12V18Z" fill="#8E94B8" {...KINAKO_OUTLINE} />
      <path d="M-5-60h.01M6-54h.01M-4-46h.01M4-38h.01M-2-29h.01" {...createLine('#FFE07A', 5.5)} />
    </Place>
  );
}

function BeanThrowing() {
  return (
    <>
      <GroundShadow x={238} y={206} width={74} color="#1E1838" opacity={0.35} />
      <Kinako
        x={241}
        y={204}
        scale={0.53}
        pose="running"
        expression="wink"
        gaze="right"
        neckwear="none"
        clothes={<TigerShorts />}
        leftPaw={[16, 150]}
        leftProp={<Club />}
        headTilt={6}
        headwear={
          <>
            <path d="M42 68Q90 66 150 46" {...createLine('#D93F3A', 3.5)} />
            <OniMask x={122} y={38} scale={1.95} rotation={18} color="#E8503F" />
          </>
        }
      />
      <GroundShadow x={348} y={178} width={34} />
      <Shiratama
        x={348}
        y={178}
        expression="eating"
        leftWing="up"
        leftProp={<Soybean x={-12} y={-18} scale={3.2} />}
        headwear={
          <>
            <path d="M54 76Q100 64 146 76L154 92Q100 78 46 92Z" fill="#E2453F" {...SHIRATAMA_OUTLINE} />
            <path d="M150 82l22-20l6 14ZM150 84l26 4l-6 12Z" fill="#E2453F" {...SHIRATAMA_OUTLINE} />
          </>
        }
      />
      <BeanBox x={315} y={180} scale={0.85} />
      <path d="M318 132Q304 114 286 112M314 142Q300 134 286 138" {...createLine('#FFF3D0', 1)} opacity={0.7} />
      {BEAN_POSITIONS.map(([x, y], index) => (
        <Soybean key={index} x={x} y={y + 6} rotation={index * 50} />
      ))}
      <Scatter
        seed={3}
        count={12}
        area={{ x: 120, y: 201, width: 196, height: 9 }}
        scaleRange={[0.7, 0.9]}
        maxRotation={60}
      >
        <Soybean />
      </Scatter>
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={764} bottom={806} colors={[backgroundColor, '#8E5A80']} />
      <Band top={804} bottom={844} colors={['#C8925A', '#8E5C3E']} />
      <path d="M0 804H390M0 813H390M0 824H390M0 837H390" {...createLine('#7A4C34', 0.7)} />
      <Glow x={160} y={802} radius={190} radiusY={36} color="#FFB878" opacity={0.5} />
      <Scatter
        seed={6}
        count={44}
        area={{ x: 0, y: 812, width: 390, height: 30 }}
        scaleRange={[0.75, 1.05]}
        maxRotation={90}
      >
        <Soybean />
      </Scatter>
      {[36, 98, 162, 214, 250, 288].map((x) => (
        <GroundShadow key={x} x={x} y={818} width={x === 98 ? 66 : 38} opacity={0.35} />
      ))}
      <OniMask x={34} y={803} scale={1.05} rotation={-10} color="#58A4E0" />
      <Ehomaki x={96} y={817} />
      <OtafukuMask x={160} y={800} scale={1.15} />
      <BeanBox x={212} y={817} scale={1.35} />
      <HollySardine x={247} y={818} scale={1.15} rotation={6} />
      <OniMask x={286} y={803} scale={1.05} rotation={10} color="#E8503F" />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Dusk />
      <CrescentMoon x={196} y={80} />
      <BambooFence />
      <House />
      <BeanThrowing />
      <Footer />
    </>
  );
}

// A plum garden on the morning after late snow. Shiratama lands on a bough and tips its snow onto Kinako.
import { Kinako, Shiratama } from '../mascots';
import { CRIMSON_BLOSSOMS, OldPlumTree } from '../props/OldPlumTree';
import { Pagoda } from '../props/Pagoda';
import { PlumBlossom, PlumBranch } from '../props/PlumBranch';
import {
  createLine,
  createRange,
  createStroke,
  Glow,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  Place,
  PROP_OUTLINE,
  Radial,
  Scatter,
  Sky,
  Tree,
  type Placement,
} from '../scenery';

export const accentColor = '#B82860';
export const textColor = '#47305E';
export const backgroundColor = '#E9EBFA';

const DISTANT_BLOSSOM_TONES = ['#E9A6C6', '#F4C2D8', '#FFFFFF'];
const SNOW_SHADOW_COLOR = '#7C84C8';

function Garden() {
  return (
    <>
      <Sky colors={['#A9BEF2', '#CCD2F8', '#FCE0EA']} bottom={170} />
      <Glow x={110} y={30} radius={140} color="#FFF8EA" opacity={0.85} />
      <LightRays x={90} y={-10} angles={[34, 46, 58]} length={280} opacity={0.35} />
      <Hill ridge={[150, 140, 148, 126, 136]} bottom={190} colors={['#FFFFFF', '#B4BCEC', '#AEB6E8']} />
      <Pagoda x={193} y={168} scale={0.72} roofColor="#9C94C4" wallColor="#D898AC" hasSnow />
      <Hill ridge={[164, 166, 163, 156]} bottom={200} colors={['#EEEFFC', '#C9CEF0']} />
      {createRange(14).map((index) => (
        <Tree
          key={index}
          seed={index}
          x={6 + index * 29}
          y={180}
          scale={index % 2 === 0 ? 0.72 : 0.56}
          colors={DISTANT_BLOSSOM_TONES}
          trunkColor="#9C88AC"
        />
      ))}
      <Hill ridge={[182, 178, 181, 176]} bottom={290} colors={['#FFFFFF', '#DFE3F8', backgroundColor]} />
      <path d="M0 204Q60 192 130 200Q60 198 0 212ZM290 196Q340 186 390 194V206Q340 194 290 196Z" fill="#CFD5F4" />
    </>
  );
}

function StoneLantern(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={5} y={0} width={46} color={SNOW_SHADOW_COLOR} />
      <path d="M-15 0Q-14-12-7-14H7Q14-12 15 0H9Q7-8 0-8Q-7-8-9 0Z" fill="#A5A4BA" {...PROP_OUTLINE} />
      <rect x={-9} y={-27} width={18} height={12} fill="#B9B8CC" {...PROP_OUTLINE} />
      <rect x={-4} y={-24} width={8} height={7} rx={1} fill="#FFDE94" />
      <path d="M-12-16H12V-13H-12ZM-21-26Q0-40 21-26Z" fill="#9695AE" {...PROP_OUTLINE} />
      <path d="M-21-29C-18-45 18-45 21-29Q15-27 10-30Q4-26-2-30Q-12-26-21-29Z" fill="#FFFFFF" {...PROP_OUTLINE} />
    </Place>
  );
}

function FallingSnow() {
  const clumps = [
    [304, 150, 3.2],
    [299, 161, 2.2],
    [306, 172, 2.8],
    [302, 184, 1.8],
    [283, 94, 2.4],
    [222, 98, 2],
  ] as const;
  return (
    <g fill="#FFFFFF" {...createStroke('#A9B0E2', 0.7)}>
      {clumps.map(([x, y, radius]) => (
        <circle key={y} cx={x} cy={y} r={radius} />
      ))}
    </g>
  );
}

function SnowCap() {
  return (
    <>
      <path
        d="M62 50C54 38 68 30 76 28C80 10 112 6 122 26C138 28 148 42 138 52Q130 58 122 52Q114 64 102 54Q90 60 82 52Q70 58 62 50Z"
        fill="#FFFFFF"
        {...KINAKO_OUTLINE}
      />
      <path d="M118 34Q130 38 131 46" {...createLine('#D8DDF6', 5)} />
      <PlumBlossom x={100} y={18} scale={2} />
    </>
  );
}

/** A yuki-usagi, with nandina leaves for ears and berries for eyes. The origin is at its base. */
function SnowRabbit(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={3} y={0} width={46} color={SNOW_SHADOW_COLOR} />
      <g fill="#FFFFFF" {...createStroke('#9AA0D4', 1)}>
        <circle cx={18} cy={-5} r={3.6} />
        <path d="M-15 0C-24 0-16-20 2-20C18-20 22 0 14 0Z" />
      </g>
      <path d="M-7-15Q-8-26 2-30Q2-20-7-15ZM-4-13Q2-23 12-22Q7-13-4-13Z" fill="#3F8F62" />
      <circle cx={-10} cy={-8.5} r={2} fill="#DC2F48" />
      <ellipse cx={-6} cy={-4.6} rx={2.8} ry={1.6} fill="#FBC8D4" />
    </Place>
  );
}

/** Fukujuso, the yellow flower that opens through the last snow. */
function Adonis(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0V-12M0-2L-8-8M-4-5V-9M-4-5H-9M0-2L8-8M4-5V-9M4-5H9" {...createLine('#5C9A62', 1.6)} />
      <Place y={-15}>
        <Radial count={11}>
          <ellipse cy={-4.4} rx={2} ry={3.8} fill="#FFD23E" {...createStroke('#E9A82C', 0.4)} />
        </Radial>
        <circle r={2.4} fill="#E9952C" />
      </Place>
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[784, 778, 788, 780]} bottom={844} colors={['#CDD2F3', '#DDE1F8']} />
      <PlumBranch
        seed={11}
        joints={[
          [-4, 790],
          [26, 778],
          [56, 781],
          [84, 774],
        ]}
        width={3.6}
        blossomColors={CRIMSON_BLOSSOMS}
        hasSnow
      />
      <PlumBranch
        seed={14}
        joints={[
          [396, 790],
          [340, 780],
          [306, 783],
          [278, 775],
          [250, 780],
        ]}
        width={4}
        blossomColors={CRIMSON_BLOSSOMS}
        hasSnow
      />
      <Hill ridge={[806, 800, 797, 804, 800]} bottom={844} colors={['#FFFFFF', '#DADFF7']} />
      <SnowRabbit x={128} y={816} scale={1.2} mirrored />
      <SnowRabbit x={180} y={817} scale={0.9} />
      <SnowRabbit x={218} y={818} scale={0.68} />
      {[22, 62, 262].map((x) => (
        <Place key={x} x={x} y={822}>
          <Adonis rotation={-8} />
          <Adonis x={16} y={2} scale={0.75} rotation={12} />
        </Place>
      ))}
      <Scatter
        seed={2}
        count={12}
        area={{ x: 0, y: 826, width: 390, height: 14 }}
        scaleRange={[0.4, 0.65]}
        maxRotation={36}
      >
        <PlumBlossom color="#F898B6" />
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Garden />
      <Scatter seed={6} count={44} area={{ x: 178, y: 20, width: 212, height: 150 }} scaleRange={[0.5, 1.3]}>
        <circle r={1.5} fill="#FFFFFF" />
      </Scatter>
      <StoneLantern x={154} y={205} scale={0.92} />
      <SnowRabbit x={196} y={206} scale={0.7} mirrored />
      <OldPlumTree />
      <GroundShadow x={261} y={205} width={84} color={SNOW_SHADOW_COLOR} opacity={0.3} />
      <Kinako
        x={254}
        y={206}
        scale={0.54}
        expression="surprised"
        gaze="upRight"
        headTilt={-6}
        headwear={<SnowCap />}
        outfit={{ kind: 'coat', color: '#7A62B4', trimColor: '#FFF6E6' }}
        neckwear={{ kind: 'scarf', color: '#F7C94F' }}
        leftPaw={[80, 156]}
        rightPaw={[122, 160]}
      />
      <Shiratama x={334} y={137} scale={0.3} expression="wink" gaze="down" leftWing="up" scarfColor="#8DBF5A" />
      <FallingSnow />
      <Footer />
    </>
  );
}

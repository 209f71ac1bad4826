import { Daruma } from './Daruma';
import {
  Clip,
  createLine,
  createStroke,
  EYE_COLOR,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  type Placement,
} from '../scenery';

const THIN_OUTLINE = createStroke(OUTLINE_COLOR, 1);

/** A wooden koma, with the origin at the tip on which it spins. */
export function SpinningTop({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0V-6" {...createLine(OUTLINE_COLOR, 2.4)} />
      <path d="M-16-18Q-14-7 0-4Q14-7 16-18Z" fill="#F3D5A0" {...PROP_OUTLINE} />
      <path d="M-12-12Q0-7 12-12" {...createLine(color, 2)} />
      <ellipse cy={-18} rx={16} ry={6} fill={color} {...PROP_OUTLINE} />
      <ellipse cy={-18} rx={11} ry={3.8} fill="#FFF3D6" />
      <ellipse cy={-18} rx={6.5} ry={2.2} fill="#3F9A6A" />
      <rect x={-1.6} y={-29} width={3.2} height={11} rx={1.6} fill="#F3D5A0" {...THIN_OUTLINE} />
      <path d="M-20-21Q-24-16-19-12M20-23Q25-18 21-13" {...createLine('#FFFFFF', 1.3)} />
    </Place>
  );
}

/** A hanetsuki paddle, 46 points long, with the origin at the end of its handle. */
export function Hagoita({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-2.8 0V-15H2.8V0Z" fill="#F3D5A0" {...PROP_OUTLINE} />
      <path d="M-3-13L-7-17L-10.5-46H10.5L7-17L3-13Z" fill={color} {...PROP_OUTLINE} />
      <path d="M-5-22H3M-2-19H5" {...createLine('#F7C94F', 1.8)} />
      <Place y={-35}>
        <Radial count={5}>
          <circle cy={-3.8} r={2.9} fill="#FFF6F0" />
        </Radial>
        <circle r={1.8} fill="#F7C94F" />
      </Place>
    </Place>
  );
}

export function Shuttlecock(placement: Placement) {
  return (
    <Place {...placement}>
      {['#EE6F8A', '#FFD765', '#6FBF8A'].map((color, index) => (
        <Place key={color} rotation={(index - 1) * 28}>
          <path d="M0 0C-6-10-4-18 0-19C4-18 6-10 0 0Z" fill={color} {...THIN_OUTLINE} />
        </Place>
      ))}
      <circle cy={1} r={3} fill={EYE_COLOR} />
    </Place>
  );
}

/** A rectangular Edo kite of 44 by 56 points, with the origin at its centre. */
export function EdoKite(placement: Placement) {
  const sailPath = 'M-22-28Q0-31 22-28V28H-22Z';
  return (
    <Place {...placement}>
      <path d={sailPath} fill="#FFF8E6" />
      <Clip d={sailPath}>
        <Radial count={10}>
          <path d="M0 0L-7-40H7Z" fill="#FFCE5C" />
        </Radial>
        <path d="M-24 30V18q6-8 12 0q6-8 12 0q6-8 12 0q6-8 12 0V30Z" fill="#2F62B0" />
        <path d="M-24 26q6-8 12 0q6-8 12 0q6-8 12 0q6-8 12 0" {...createLine('#FFFFFF', 1.2)} />
      </Clip>
      <Daruma y={15} scale={1.08} />
      <path d={sailPath} fill="none" {...PROP_OUTLINE} />
      <path d="M-22-28l-3-3M22-28l3-3" {...PROP_OUTLINE} />
    </Place>
  );
}

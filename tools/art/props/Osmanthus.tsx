import { createLine, Place, Radial, type Placement } from '../scenery';

const CLUSTER_FLORETS = [
  { x: -3.6, y: 1.6, color: '#F58A24' },
  { x: 3.4, y: 2, color: '#F58A24' },
  { x: 0, y: 4, color: '#FFA02E' },
  { x: 2.6, y: -2.2, color: '#FFA02E' },
  { x: -2.6, y: -2.4, color: '#FFB948' },
  { x: 0, y: 0.2, color: '#FFC45C' },
];

/** A four-petalled floret of radius 2.6. */
export function OsmanthusFloret({ color = '#FFA02E', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <Radial count={4}>
        <ellipse cy={-1.4} rx={0.95} ry={1.25} fill={color} />
      </Radial>
      <circle r={0.5} fill="#D66A14" />
    </Place>
  );
}

/** A cluster of florets between two pairs of opposite leaves, about 30 points wide. */
export function OsmanthusSprig({ leafColor = '#4E9562', ...placement }: Placement & { leafColor?: string }) {
  return (
    <Place {...placement}>
      {[-112, -38, 38, 112].map((rotation) => (
        <Place key={rotation} rotation={rotation}>
          <path d="M0 0C-5-5-4-11 0-16C4-11 5-5 0 0Z" fill={leafColor} />
          <path d="M0-2V-13" {...createLine('#B9DC9C', 0.5)} />
        </Place>
      ))}
      {CLUSTER_FLORETS.map((floret, index) => (
        <OsmanthusFloret key={index} rotation={index * 25} {...floret} />
      ))}
    </Place>
  );
}

import { createLine, createRange, getCurvePoint, Place, type Placement, type Point } from '../scenery';

type SusukiProps = Placement & { plumeColor: string; stemColor: string; height?: number; opacity?: number };

/** One stem of pampas grass that nods to the right, with the origin at its root. */
export function Susuki({ plumeColor, stemColor, height = 60, ...placement }: SusukiProps) {
  const control: Point = [-1, -height * 0.7];
  const tip: Point = [8, -height];
  return (
    <Place {...placement}>
      <path d={`M0 0Q${control} ${tip}`} {...createLine(stemColor, 0.9)} />
      <path
        d={`M0 0q-3 ${-height * 0.55}-18 ${-height * 0.42}q12 ${-height * 0.05} 18 ${height * 0.42}Z`}
        fill={stemColor}
      />
      <path
        d={`M0 0q5 ${-height * 0.45} 21 ${-height * 0.3}q-14 ${-height * 0.07}-21 ${height * 0.3}Z`}
        fill={stemColor}
      />
      {createRange(6).map((index) => {
        const [x, y] = getCurvePoint([0, 0], control, tip, 1 - (index * 3.4) / height);
        return (
          <Place key={index} x={x} y={y} rotation={index * 9 - 16} scale={1 - index * 0.05}>
            <path d="M0 0C4-9 15-10 21-1C14-6 6-6 0 0Z" fill={plumeColor} />
          </Place>
        );
      })}
    </Place>
  );
}

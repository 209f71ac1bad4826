import { createLine, createRange, Place, type Placement } from '../scenery';

interface PagodaProps extends Placement {
  roofColor: string;
  wallColor: string;
  windowColor?: string;
  hasSnow?: boolean;
}

/** A distant five-storey pagoda, 80 points tall, with the origin at the centre of its base. */
export function Pagoda({ roofColor, wallColor, windowColor = wallColor, hasSnow, ...placement }: PagodaProps) {
  return (
    <Place {...placement}>
      <path d="M0-60V-80M-2-66h4M-2-69h4M-1.6-72h3.2M-1.2-75h2.4" {...createLine(roofColor, 1.1)} />
      {createRange(5).map((index) => (
        <Place key={index} y={index * -12.4} scale={1 - index * 0.07}>
          <path d="M-9 2V-9H9V2Z" fill={wallColor} />
          <path d="M-2 0V-5H2V0Z" fill={windowColor} />
          <path d="M-20-10Q-10-10-5-15H5Q10-10 20-10Q17-7 12-7H-12Q-17-7-20-10Z" fill={roofColor} />
          {hasSnow && <path d="M-19-10Q-10-11-5-16H5Q10-11 19-10Z" fill="#FFFFFF" />}
        </Place>
      ))}
    </Place>
  );
}

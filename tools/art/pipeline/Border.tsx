import { useId, type ReactNode } from 'react';
import { createRange } from '../scenery';

const COPY_COUNT = 16;

/** Surrounds the silhouette of its children with a band of `color`. feMorphology would square the corners. */
export function Border({ color, width, children }: { color: string; width: number; children: ReactNode }) {
  const filterId = useId();
  const pictureId = useId();
  return (
    <>
      <filter id={filterId} colorInterpolationFilters="sRGB">
        <feFlood floodColor={color} />
        <feComposite in2="SourceAlpha" operator="in" />
      </filter>
      <g filter={`url(#${filterId})`}>
        {createRange(COPY_COUNT).map((index) => {
          const angle = (2 * Math.PI * index) / COPY_COUNT;
          return <use key={index} href={`#${pictureId}`} x={width * Math.cos(angle)} y={width * Math.sin(angle)} />;
        })}
      </g>
      <g id={pictureId}>{children}</g>
    </>
  );
}

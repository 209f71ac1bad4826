import type { ReactNode } from 'react';
import { Border } from '../../pipeline/Border';
import { Clip, type Area } from '../../scenery';
import { STATE_AREA } from './style';

const BLOB_PATH = 'M104 5C166 3 196 28 196 88C196 146 194 146 102 146C10 146 4 146 4 92C4 32 36 7 104 5Z';

interface BackdropProps {
  area: Area;
  color: string;
  groundColor: string;
  children: ReactNode;
}

/** A pale shape that fills `area` and extends around its children, so that no outline touches dark paper. */
export function Backdrop({ area, color, groundColor, children }: BackdropProps) {
  return (
    <Border color={color} width={2.5}>
      <g transform={`scale(${area.width / STATE_AREA.width} ${area.height / STATE_AREA.height})`}>
        <path d={BLOB_PATH} fill={color} />
        <Clip d={BLOB_PATH}>
          <path d="M0 122Q100 110 200 122V150H0Z" fill={groundColor} />
        </Clip>
      </g>
      {children}
    </Border>
  );
}

import { createLine, Place, type Placement } from '../scenery';

/** A swimming spot-billed duck, 46 points long, with the origin on the waterline. */
export function Karugamo(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse cx={3} rx={28} ry={3.4} {...createLine('#FFFFFF', 1)} opacity={0.8} />
      <path d="M-14 0C-22-6-16-16-8-16Q10-20 27-18C25-6 20 0 12 1Z" fill="#A37E5E" />
      <path d="M-4-13Q8-19 22-15C16-3 0-2-4-13Z" fill="#75553F" />
      <path d="M2-12Q5-9 8-12M9-13Q12-10 15-13M6-8Q9-6 12-9" {...createLine('#E9D3B0', 0.9)} />
      <path d="M-18-26L-28-22Q-26-19-17-20Z" fill="#4A3C38" />
      <path d="M-25-23.3L-29-22Q-28-20-25-20Z" fill="#F8C840" />
      <path d="M-16-12V-18C-25-28-12-37-6-28Q-3-24-6-14Z" fill="#F1DFC0" />
      <path d="M-18-28C-15-34-7-33-5-26Q-11-31-18-28Z" fill="#75553F" />
      <path d="M-18-24.5L-8-25" {...createLine('#A37E5E', 1.2)} />
      <circle cx={-14} cy={-25} r={1.3} fill="#3A2924" />
    </Place>
  );
}

export function KarugamoDuckling(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse cx={1} rx={14} ry={2.2} {...createLine('#FFFFFF', 0.9)} opacity={0.8} />
      <path d="M-7 0C-12-5-7-10-2-9Q6-9 11-11C12-4 9 0 5 .6Z" fill="#F6D878" />
      <path d="M-1-8Q6-9 11-11C10-3 1-1-1-8Z" fill="#A37E5E" />
      <path d="M-9-13.5L-14-11.5L-9-10Z" fill="#E89850" />
      <circle cx={-5} cy={-12.5} r={5.4} fill="#FBE28C" />
      <path d="M-9-16.2C-6-19.5 1-18 .4-11.5Q-3-17-9-16.2Z" fill="#A37E5E" />
      <circle cx={-6.6} cy={-13} r={1} fill="#3A2924" />
      <circle cx={-4} cy={-10.5} r={1.3} fill="#F7A39A" />
    </Place>
  );
}

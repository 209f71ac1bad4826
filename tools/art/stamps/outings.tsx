import { createLine, Place } from '../scenery';
import { CREAM, createBoxPath, createCirclePath, Face, GOLD, Highlight, OUTLINE, Shape, Tube } from './parts';

const HEART_PATH = 'M50 90C24 73 6 56 6 36C6 12 38 5 50 28C62 5 94 12 94 36C94 56 76 73 50 90Z';

export function Birthday() {
  return (
    <>
      {[29, 50, 71].map((x) => (
        <Place key={x} x={x} y={x === 50 ? 0 : 5}>
          <Shape d="M-4 26H4V48H-4Z" fill="#8FD0F0" />
          <path d="M0 6C9 16 7 23 0 23C-7 23-9 16 0 6Z" fill="#FFB52E" {...OUTLINE} strokeWidth={2.6} />
        </Place>
      ))}
      <Shape d={createBoxPath(12, 43, 76, 46, 10)} fill="#FFE7B8">
        <path d="M8 40H92V56q-7 12-14 2q-7 10-14 0q-7 8-14 0q-7 8-14 0q-7 10-14 0q-7 10-14-2Z" fill="#FF8FB1" />
      </Shape>
      <Face x={50} y={73} eyes="happy" />
      <Tube d="M10 90H90" color="#FF8FB1" width={3} />
    </>
  );
}

export function DateHeart() {
  return (
    <>
      <Shape d={HEART_PATH} fill="#FF6F9C" />
      <Highlight d="M16 36Q16 25 26 23" />
      <Face x={50} y={48} scale={1.2} eyes="happy" />
    </>
  );
}

export function Meal() {
  return (
    <>
      <Tube d="M62 36L90 10M68 42L91 24" color="#E8B873" width={2.6} />
      <Shape d="M14 52Q8 38 21 33Q21 19 36 20Q46 10 57 20Q72 19 73 33Q86 38 80 52Z" fill="#FFFFFF" />
      <path d="M33 33l4-2M52 29l4 2M44 40h4M62 40l3-2" {...createLine('#DDD0C1', 3)} />
      <Shape d="M31 82H63V92H31Z" fill="#B8372F" />
      <Shape d="M6 49H88C88 72 72 86 47 86C22 86 6 72 6 49Z" fill="#E8584A" />
      <Face x={47} y={64} scale={1.1} eyes="happy" />
    </>
  );
}

export function Cafe() {
  return (
    <>
      <path d="M27 26C20 19 33 16 27 8M43 25C36 18 49 15 43 7M59 26C52 19 65 16 59 8" {...createLine('#B9825A', 4.4)} />
      <Tube d="M72 47C96 43 94 72 68 71" color="#5CC5B7" />
      <Shape d="M10 41H76V60C76 78 64 87 43 87C22 87 10 78 10 60Z" fill="#5CC5B7" />
      <ellipse cx={43} cy={41} rx={33} ry={8} fill="#9A6238" {...OUTLINE} />
      <Face x={43} y={63} scale={1.05} />
      <Tube d="M12 89H76" color={CREAM} width={3.4} />
    </>
  );
}

export function Drinks() {
  return (
    <>
      <Tube d="M68 43H80q7 0 7 7V68q0 7-7 7H68" color="#E4F3FA" width={6} />
      <Shape d={createBoxPath(14, 24, 57, 69, 8)} fill="#FFB422">
        <rect y={84} width={100} height={10} fill="#FFE2A0" />
      </Shape>
      <Shape
        d="M14 37C2 32 7 16 20 17C22 5 38 4 44 11C52 3 66 7 67 17C81 17 82 35 69 37H40V42C40 51 28 51 28 42V37Z"
        fill="#FFFFFF"
      />
      <Face x={43} y={63} eyes="happy" />
    </>
  );
}

export function Shopping() {
  return (
    <>
      <Shape d="M19 31H81L88 86q1 7-6 7H18q-7 0-6-7Z" fill="#D97BD8">
        <path d="M0 83H100V100H0Z" fill="#BC5ABE" />
      </Shape>
      <Tube d="M35 43V25a15 15 0 0 1 30 0V43" color={CREAM} width={4} />
      <Face x={50} y={63} scale={1.15} />
    </>
  );
}

export function Travel() {
  return (
    <Place x={54} y={46} rotation={45} scale={0.96}>
      <Shape d="M0-18L44 8q3 2 3 6V20L0 10L-47 20V14q0-4 3-6Z" fill="#3DB4E8" />
      <Shape d="M0 26L21 40V48L0 43L-21 48V40Z" fill="#3DB4E8" />
      <Shape d="M0-51C11-51 14-36 14-22C14 8 10 32 4 44H-4C-10 32-14 8-14-22C-14-36-11-51 0-51Z" fill="#E9F8FF" />
      <path d="M-6-32Q0-39 6-32" {...createLine('#2C86BE', 5)} />
      <path d="M0-17V20" {...createLine('#3DB4E8', 5)} strokeDasharray="0.1 11" />
    </Place>
  );
}

export function Movie() {
  const stripes = <path d="M18 0h14l-10 18H8ZM46 0h14l-10 18H36ZM74 0h14l-10 18H64Z" fill="#FFFFFF" />;
  return (
    <>
      <Place x={10} y={26} rotation={-14}>
        <Shape d={createBoxPath(-3, 0, 82, 16, 3)} fill="#4E5568">
          {stripes}
        </Shape>
      </Place>
      <Place x={10} y={43}>
        <Shape d={createBoxPath(0, 0, 82, 49, 5)} fill="#4E5568">
          {stripes}
          <path d="M0 17H82" {...OUTLINE} />
        </Shape>
      </Place>
      <path d="M44 67L61 76L44 85Z" fill={GOLD} />
    </>
  );
}

export function Concert() {
  return (
    <>
      <Shape d="M30 20L90 7V68H80V30L40 39V78H30Z" fill="#A672E8" />
      <Shape d={createCirclePath(23, 77, 17)} fill="#A672E8" />
      <Shape d={createCirclePath(73, 68, 17)} fill="#A672E8" />
      <path d="M31.7 56H38.3V76H31.7ZM81.7 48H88.3V68H81.7Z" fill="#A672E8" />
      <Highlight d="M39 25L62 20" />
      <Face x={23} y={75} scale={0.62} eyes="happy" />
      <Face x={73} y={66} scale={0.62} />
    </>
  );
}

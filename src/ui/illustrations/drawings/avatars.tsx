import { Ellipse, Path } from 'react-native-svg';

import { artColors } from '../palette';
import { DotPair, RoundedPath, Stroke } from '../shapes';

/** Animal faces in a 100 × 100 view box. */
export const AVATAR_DRAWINGS = {
  fox: (
    <>
      <Path
        d="M20 50 21 17q1-4 5-2l22 17ZM80 50 79 17q-1-4-5-2L52 32Z"
        fill={artColors.orangeDark}
      />
      <Path d="M26 38V24l12 9ZM74 38V24l-12 9Z" fill={artColors.brownDeep} />
      <Path
        d="M50 28c20 0 31 13 35 32-8 15-22 23-35 23S23 75 15 60c4-19 15-32 35-32Z"
        fill={artColors.orange}
      />
      <Path
        d="M15 60c14-4 28 2 35 13 7-11 21-17 35-13-8 15-22 23-35 23S23 75 15 60Z"
        fill={artColors.cream}
      />
      <DotPair cx={50} cy={54} offset={13} rx={3.4} fill={artColors.ink} />
      <Ellipse cx={50} cy={71} rx={4.6} ry={3.6} fill={artColors.ink} />
    </>
  ),
  bear: (
    <>
      <DotPair cx={50} cy={30} offset={24} rx={12} fill={artColors.brownDark} />
      <DotPair cx={50} cy={30} offset={24} rx={6} fill={artColors.sandDark} />
      <Ellipse cx={50} cy={55} rx={32} ry={29} fill={artColors.brown} />
      <Ellipse cx={50} cy={66} rx={14} ry={11.5} fill={artColors.sand} />
      <DotPair cx={50} cy={51} offset={14} rx={3.4} fill={artColors.ink} />
      <Ellipse cx={50} cy={61.5} rx={4.8} ry={3.4} fill={artColors.ink} />
      <Stroke d="M45 69q5 4 10 0" color={artColors.ink} width={2} />
    </>
  ),
  owl: (
    <>
      <Path
        d="M19 22q0-4 4-3l14 6h26l14-6q4-1 4 3v32c0 19-13 30-31 30S19 73 19 54Z"
        fill={artColors.purple}
      />
      <DotPair cx={50} cy={50} offset={13} rx={14} fill={artColors.cream} />
      <DotPair cx={50} cy={50} offset={12} rx={5} fill={artColors.ink} />
      <Path d="M45 59q5-4 10 0l-5 9Z" fill={artColors.yellow} />
      <Stroke
        d="M37 73q3 4 6 0M47 76q3 4 6 0M57 73q3 4 6 0"
        color={artColors.purpleLight}
        width={2}
      />
    </>
  ),
  frog: (
    <>
      <DotPair cx={50} cy={34} offset={18} rx={13} fill={artColors.green} />
      <Ellipse cx={50} cy={57} rx={35} ry={25} fill={artColors.green} />
      <DotPair cx={50} cy={34} offset={18} rx={8} fill={artColors.cream} />
      <DotPair cx={50} cy={34.5} offset={17} rx={3.4} fill={artColors.ink} />
      <Stroke d="M37 59q13 13 26 0" color={artColors.ink} width={2.4} />
      <DotPair cx={50} cy={58} offset={23} rx={5} ry={3.4} fill={artColors.coralLight} />
    </>
  ),
  cat: (
    <>
      <Path d="M19 50 21 21q1-5 5-3l21 14ZM81 50 79 21q-1-5-5-3L53 32Z" fill={artColors.greyDark} />
      <Path d="M26 41l1-15 12 8ZM74 41l-1-15-12 8Z" fill={artColors.pink} />
      <Ellipse cx={50} cy={56} rx={34} ry={27} fill={artColors.grey} />
      <Stroke d="M50 32v9M42 33l1 6M58 33l-1 6" color={artColors.greyDark} width={3} />
      <DotPair cx={50} cy={68} offset={6.5} rx={9.5} ry={8.5} fill={artColors.cream} />
      <DotPair cx={50} cy={53} offset={14} rx={3.4} fill={artColors.ink} />
      <RoundedPath d="M47.5 61.5h5L50 64Z" fill={artColors.pinkDark} />
      <Stroke d="M43.5 69q4 3.5 6.5-2 2.5 5.5 6.5 2" color={artColors.ink} width={2} />
      <Stroke d="M29 62l-8-1M30 67l-6 2M71 62l8-1M70 67l6 2" color={artColors.cream} width={1.6} />
    </>
  ),
  rabbit: (
    <>
      <Path
        d="M33 46C22 30 23 11 32 10s16 16 15 34ZM67 46c11-16 10-35 1-36S52 26 53 44Z"
        fill={artColors.tan}
      />
      <Path
        d="M37 41c-7-10-8-22-4-23s9 10 9 23ZM63 41c7-10 8-22 4-23s-9 10-9 23Z"
        fill={artColors.pinkDark}
      />
      <Path
        d="M50 36c18 0 30 14 30 28S66 85 50 85 20 78 20 64s12-28 30-28Z"
        fill={artColors.sandDark}
      />
      <Ellipse cx={50} cy={71} rx={13} ry={10.5} fill={artColors.cream} />
      <DotPair cx={50} cy={58} offset={13} rx={3.4} fill={artColors.ink} />
      <DotPair cx={50} cy={68} offset={21} rx={4.6} ry={3.2} fill={artColors.coralLight} />
      <Ellipse cx={50} cy={66} rx={4} ry={3} fill={artColors.pinkDark} />
      <Stroke d="M44 72.500q3.5 3.5 6-1.5 2.5 5 6 1.5" color={artColors.ink} width={2} />
    </>
  ),
  panda: (
    <>
      <DotPair cx={50} cy={30} offset={24} rx={12} fill={artColors.slate} />
      <Ellipse cx={50} cy={55} rx={33} ry={29.5} fill={artColors.greyLight} />
      <Ellipse cx={50} cy={54.2} rx={31} ry={27} fill={artColors.cream} />
      <Path
        d="M42 45c5 4 2 11-2 15s-10 3-12-2 7-18 14-13ZM58 45c-5 4-2 11 2 15s10 3 12-2-7-18-14-13Z"
        fill={artColors.slate}
      />
      <DotPair cx={50} cy={52.5} offset={13} rx={4.2} fill={artColors.cream} />
      <DotPair cx={50} cy={52.5} offset={12.6} rx={2.8} fill={artColors.ink} />
      <Ellipse cx={50} cy={64} rx={4.8} ry={3.4} fill={artColors.ink} />
      <Stroke d="M45 71q5 4 10 0" color={artColors.ink} width={2} />
    </>
  ),
  penguin: (
    <>
      <Stroke d="M50 24q0-6-5-8M51 24q2-5 7-6" color={artColors.navy} width={3.4} />
      <Path
        d="M50 22c20 0 33 15 33 34S69 84 50 84 17 75 17 56s13-34 33-34Z"
        fill={artColors.navy}
      />
      <Path
        d="M50 48c4-16 26-13 26 9 0 15-11 22-26 22S24 72 24 57c0-22 22-25 26-9Z"
        fill={artColors.cream}
      />
      <DotPair cx={50} cy={54} offset={13} rx={3.4} fill={artColors.ink} />
      <DotPair cx={50} cy={64} offset={18} rx={4.6} ry={3.2} fill={artColors.coralLight} />
      <RoundedPath d="M45 61.500q5-3 10 0L50 67Z" fill={artColors.orange} />
    </>
  ),
};

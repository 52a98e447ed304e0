import { Circle, G, Path, Rect } from 'react-native-svg';

import { artColors } from '../palette';
import { DotPair, Heart, Moon, Pencil, Sparkle, Star, Stroke, Sun } from '../shapes';

/** Pictures for the packs of personal routines, in a 100 × 100 view box. */
export const ROUTINE_PACK_DRAWINGS = {
  // The sun and a toothbrush in a cup.
  morningRoutine: (
    <>
      <Sun transform="translate(31 34) scale(1.08)" />
      <G transform="translate(71 54) rotate(12)">
        <Rect x={-12} y={-34} width={11} height={17} rx={3} fill={artColors.blueLight} />
        <Stroke d="M-10-28.5h7M-10-22.5h7" color={artColors.white} width={1.6} />
        <Stroke d="M0-33V10" color={artColors.coral} width={5} />
      </G>
      <Path d="M46 56h38l-3 28a7 7 0 0 1-7 6H56a7 7 0 0 1-7-6Z" fill={artColors.blue} />
      <Rect x={43} y={52} width={44} height={8} rx={4} fill={artColors.blueDark} />
      <DotPair cx={65} cy={71} offset={7} rx={2} fill={artColors.ink} />
      <Stroke d="M61.5 76q3.5 3.5 7 0" color={artColors.ink} width={1.8} />
      <Circle cx={33} cy={84} r={6} fill={artColors.blue} />
      <Circle cx={20} cy={76} r={3.5} fill={artColors.blue} />
    </>
  ),
  // A bed under the moon.
  bedtime: (
    <>
      <Moon transform="translate(66 26) scale(0.85)" />
      <Sparkle cx={38} cy={20} r={5} fill={artColors.lilac} />
      <Sparkle cx={88} cy={42} r={3} />
      <Rect x={18} y={52} width={26} height={14} rx={7} fill={artColors.white} />
      <Rect x={14} y={62} width={72} height={16} rx={3} fill={artColors.purpleLight} />
      <Path d="M40 62a7 7 0 0 1 7-7h30a9 9 0 0 1 9 9v14H40Z" fill={artColors.purple} />
      <Star transform="translate(63 66.5) scale(0.5)" fill={artColors.yellowLight} />
      <Stroke d="M13 44v43M87 60v27M13 79h74" color={artColors.brown} width={7} />
    </>
  ),
  // Books, an apple and a pencil.
  homework: (
    <>
      <Rect x={8} y={72} width={66} height={18} rx={5} fill={artColors.blueDark} />
      <Rect x={16} y={76.5} width={56} height={9} rx={3} fill={artColors.cream} />
      <Rect x={14} y={55} width={58} height={17} rx={5} fill={artColors.purple} />
      <Rect x={16} y={59.5} width={48} height={8} rx={3} fill={artColors.cream} />
      <Path
        d="M43 27c9-6 18 0 17 12S51 58 43 54c-8 4-16-3-17-15s8-18 17-12Z"
        fill={artColors.coral}
      />
      <Stroke d="M43 28q0-6-3-9" color={artColors.brownDark} width={2.6} />
      <Path d="M44 22c1-8 8-10 14-9-1 7-7 11-14 9Z" fill={artColors.green} />
      <Pencil transform="translate(84 57) rotate(8) scale(1.05)" />
    </>
  ),
  // A smiling heart.
  kindness: (
    <>
      <Heart transform="translate(47 56) rotate(-6) scale(3.1)" fill={artColors.coral} />
      <DotPair cx={47} cy={53} offset={11} rx={2.8} fill={artColors.ink} />
      <Stroke d="M42 61q5 5 10 0" color={artColors.ink} width={2.4} />
      <DotPair cx={47} cy={61} offset={19} rx={4.4} ry={3} fill={artColors.pink} />
      <Heart transform="translate(84 20) rotate(16) scale(0.8)" fill={artColors.pinkDark} />
      <Heart transform="translate(84 78) rotate(12) scale(0.55)" fill={artColors.lilac} />
      <Sparkle cx={16} cy={18} r={6} />
      <Sparkle cx={16} cy={82} r={4} />
    </>
  ),
  // A washing machine.
  teenSkills: (
    <>
      <Rect x={20} y={18} width={60} height={72} rx={10} fill={artColors.greyDark} />
      <Rect x={20} y={14} width={60} height={72} rx={10} fill={artColors.creamDark} />
      <Path d="M20 33v-9a10 10 0 0 1 10-10h40a10 10 0 0 1 10 10v9Z" fill={artColors.blueDark} />
      <Stroke d="M30 24h14" color={artColors.blueLight} width={3.4} />
      <DotPair cx={65} cy={24} offset={5} rx={3} fill={artColors.yellow} />
      <Circle cx={50} cy={59} r={20} fill={artColors.slate} />
      <Circle cx={50} cy={59} r={15.5} fill={artColors.blueLight} />
      <Path d="M34.5 59q8-6 15.5 0t15.5 0a15.5 15.5 0 0 1-31 0Z" fill={artColors.blue} />
      <Sparkle cx={90} cy={34} r={5} />
      <Sparkle cx={10} cy={62} r={4} />
    </>
  ),
};

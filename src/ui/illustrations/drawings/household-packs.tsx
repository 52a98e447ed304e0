import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { artColors } from '../palette';
import { Cloud, DotPair, Heart, RoundedPath, Sparkle, Star, Stroke, Sun } from '../shapes';

/** Pictures for the packs of household tasks, in a 100 × 100 view box. */
export const HOUSEHOLD_PACK_DRAWINGS = {
  // Toy blocks.
  littleHelpers: (
    <>
      <Rect x={12} y={54} width={36} height={36} rx={7} fill={artColors.coral} />
      <Rect x={52} y={54} width={36} height={36} rx={7} fill={artColors.blue} />
      <G transform="translate(49 34) rotate(-7)">
        <Rect x={-18} y={-18} width={36} height={36} rx={7} fill={artColors.yellow} />
        <Star transform="translate(0 0.5) scale(0.95)" fill={artColors.white} />
      </G>
      <Heart transform="translate(30 72) scale(0.85)" fill={artColors.white} />
      <Circle cx={70} cy={72} r={9} fill={artColors.white} />
      <Sparkle cx={84} cy={28} r={6} fill={artColors.lilac} />
      <Sparkle cx={15} cy={34} r={4} fill={artColors.green} />
    </>
  ),
  // A cooking pot.
  kitchen: (
    <>
      <Stroke
        d="M34 26c-5-6 5-8 0-15M66 26c-5-6 5-8 0-15M50 20c-5-5 5-7 0-13"
        color={artColors.grey}
        width={3}
      />
      <Stroke d="M10 60h80" color={artColors.coralDark} width={6} />
      <Path d="M18 50h64v26a14 14 0 0 1-14 14H32a14 14 0 0 1-14-14Z" fill={artColors.coral} />
      <Circle cx={50} cy={33} r={5} fill={artColors.brown} />
      <Path d="M20 48c4-16 56-16 60 0Z" fill={artColors.yellow} />
      <Stroke d="M17 49h66" color={artColors.yellowDark} width={5} />
      <DotPair cx={50} cy={67} offset={11} rx={2.6} fill={artColors.ink} />
      <Stroke d="M45.5 73q4.5 4.5 9 0" color={artColors.ink} width={2.2} />
    </>
  ),
  // A broom and a bucket.
  tidyHome: (
    <>
      <G transform="translate(30 62) rotate(12)">
        <Stroke d="M0-52V0" color={artColors.brown} width={5} />
        <RoundedPath d="M-10 2h20l7 23h-34Z" fill={artColors.yellow} />
        <Stroke d="M-6 14l-2 11M0 14v11M6 14l2 11" color={artColors.yellowDark} width={2} />
        <Rect x={-13} y={-5} width={26} height={10} rx={4} fill={artColors.coral} />
      </G>
      <Cloud transform="translate(71 52) scale(0.55)" fill={artColors.blueLight} />
      <Path d="M52 60h38l-4 25a6 6 0 0 1-6 5H62a6 6 0 0 1-6-5Z" fill={artColors.blue} />
      <Stroke d="M52 60h38" color={artColors.blueDark} width={6} />
      <Sparkle cx={68} cy={24} r={7} />
      <Sparkle cx={86} cy={34} r={4} fill={artColors.lilac} />
    </>
  ),
  // A dog and its bowl.
  petCare: (
    <>
      <Ellipse cx={50} cy={42} rx={25} ry={24} fill={artColors.tan} />
      <Path
        d="M34 20C20 16 10 34 12 48s16 8 18-4ZM66 20c14-4 24 14 22 28s-16 8-18-4Z"
        fill={artColors.brownDark}
      />
      <Ellipse cx={50} cy={51} rx={12} ry={10} fill={artColors.cream} />
      <DotPair cx={50} cy={38} offset={10} rx={2.8} fill={artColors.ink} />
      <Ellipse cx={50} cy={46.5} rx={4.2} ry={3} fill={artColors.ink} />
      <Stroke d="M45.5 53q4.5 4 9 0" color={artColors.ink} width={1.8} />
      <RoundedPath d="M28 69h44l7 19H21Z" fill={artColors.blueDark} />
      <Stroke d="M43 79h14" color={artColors.cream} width={4} />
      <Stroke d="M42 77v4M58 77v4" color={artColors.cream} width={5} />
    </>
  ),
  // A tree and a ball.
  outdoors: (
    <>
      <Sun transform="translate(80 22) scale(0.62)" />
      <Path d="M22 62a16 16 0 0 1-5-30 21 21 0 0 1 42 0 16 16 0 0 1-5 30Z" fill={artColors.green} />
      <Stroke d="M38 87V46" color={artColors.brown} width={6} />
      <Stroke d="M38 58l10-10M38 54l-8-8" color={artColors.brown} width={4} />
      <Stroke d="M12 88h76" color={artColors.greenDark} width={5} />
      <Circle cx={72} cy={73} r={13} fill={artColors.coral} />
      <Stroke d="M62 68q11 0 18 12M70 62q9 3 13 11" color={artColors.cream} width={2.4} />
    </>
  ),
};

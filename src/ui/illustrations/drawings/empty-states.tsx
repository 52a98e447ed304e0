import { Circle, G, Path, Rect } from 'react-native-svg';

import { MascotFigure } from '../mascot-figure';
import { artColors } from '../palette';
import { Pencil, RoundedPath, Sparkle, Star, Stroke } from '../shapes';

/** Pictures for lists with no items, in a 200 × 200 view box. */
export const EMPTY_STATE_DRAWINGS = {
  // A blank checklist and a pencil.
  noTasks: (
    <>
      <G transform="translate(130 163) rotate(5)">
        <Rect x={-32} y={-92} width={64} height={92} rx={8} fill={artColors.brown} />
        <Rect x={-26} y={-84} width={52} height={78} rx={4} fill={artColors.white} />
        <Rect x={-13} y={-97} width={26} height={15} rx={5} fill={artColors.yellow} />
        <Stroke
          d="M-19-70h9v9h-9ZM-19-51h9v9h-9ZM-19-32h9v9h-9Z"
          color={artColors.green}
          width={2.2}
        />
        <Stroke
          d="M-2-65.500h20M-2-46.500h20M-2-27.500h12"
          color={artColors.creamDark}
          width={3.6}
        />
      </G>
      <Pencil transform="translate(163 132) rotate(20) scale(0.95)" />
      <MascotFigure stage={2} mood="happy" transform="translate(64 166) scale(0.72)" />
      <Sparkle cx={100} cy={44} r={6} />
    </>
  ),
  // A gift box.
  noRewards: (
    <>
      <MascotFigure stage={3} mood="happy" transform="translate(134 166) scale(0.64)" />
      <Rect x={38} y={118} width={58} height={47} rx={6} fill={artColors.purple} />
      <Path d="M38 118h58v10H38Z" fill={artColors.purpleDark} />
      <Rect x={33} y={106} width={68} height={17} rx={5} fill={artColors.lilac} />
      <Path d="M61 106h12v59H61Z" fill={artColors.yellow} />
      <Stroke
        d="M67 104C60 86 45 88 48 98c2 6 12 6 19 6 7 0 17 0 19-6 3-10-12-12-19 6"
        color={artColors.yellow}
        width={5}
      />
      <Sparkle cx={44} cy={70} r={6} />
      <Sparkle cx={70} cy={54} r={4.5} fill={artColors.lilac} />
    </>
  ),
  // A notebook with an empty chart.
  noHistory: (
    <>
      <G transform="translate(131 163) rotate(4)">
        <Rect x={-35} y={-88} width={70} height={88} rx={8} fill={artColors.blueDark} />
        <Rect x={-30} y={-83} width={60} height={76} rx={4} fill={artColors.white} />
        <Stroke d="M-19-93v13M-6-93v13M6-93v13M19-93v13" color={artColors.grey} width={3.4} />
        <Stroke
          d="M-20-19v-17h10v17M-5-19v-30H5v30M10-19v-45h10v45"
          color={artColors.creamDark}
          width={2.4}
        />
        <Stroke d="M-23-18h46" color={artColors.green} width={3} />
      </G>
      <MascotFigure stage={1} mood="happy" transform="translate(63 166) scale(0.74)" />
      <Sparkle cx={62} cy={66} r={6} />
      <Sparkle cx={92} cy={46} r={4} fill={artColors.lilac} />
    </>
  ),
  // A magnifying glass.
  noResults: (
    <>
      <MascotFigure stage={3} mood="curious" transform="translate(64 166) scale(0.64)" />
      <Stroke d="M151 140l10 19" color={artColors.brown} width={10} />
      <Circle cx={137} cy={113} r={31} fill={artColors.blueDark} />
      <Circle cx={137} cy={113} r={24} fill={artColors.blueLight} />
      <Stroke d="M122 110a15 15 0 0 1 12-12" color={artColors.white} width={4} />
      <Stroke d="M133 48c1-9 15-8 15 0 0 6-8 6-8 12" color={artColors.purple} width={3.6} />
      <Circle cx={140} cy={67.5} r={2.3} fill={artColors.purple} />
    </>
  ),
  // A calendar.
  noExceptions: (
    <>
      <Rect x={29} y={88} width={78} height={77} rx={9} fill={artColors.creamDark} />
      <Rect x={29} y={84} width={78} height={76} rx={9} fill={artColors.white} />
      <Path d="M29 104V89a9 9 0 0 1 9-9h60a9 9 0 0 1 9 9v15Z" fill={artColors.coral} />
      <Stroke d="M48 74v13M88 74v13" color={artColors.greyDark} width={4.4} />
      <Stroke
        d="M43 117h2M59 117h2M75 117h2M91 117h2M43 132h2M59 132h2M91 132h2M43 147h2M59 147h2M75 147h2"
        color={artColors.creamDark}
        width={8}
      />
      <Star transform="translate(76 132) scale(0.68)" fill={artColors.yellow} />
      <MascotFigure stage={2} mood="happy" transform="translate(141 166) scale(0.68)" />
      <Sparkle cx={70} cy={50} r={6} />
      <Sparkle cx={108} cy={44} r={4} fill={artColors.lilac} />
    </>
  ),
  // An hourglass that has run out.
  noMinutes: (
    <>
      <MascotFigure stage={2} mood="happy" transform="translate(68 166) scale(0.72)" />
      <RoundedPath
        d="M118 84h42c0 24-17 28-17 37s17 13 17 37h-42c0-24 17-28 17-37s-17-13-17-37Z"
        fill={artColors.blueLight}
      />
      <Path d="M120 158c1-10 12-15 19-19 7 4 18 9 19 19Z" fill={artColors.yellow} />
      <Stroke d="M124 92q1 8 6 13" color={artColors.white} width={3} />
      <Stroke d="M114 81h50M114 161h50" color={artColors.brown} width={9} />
      <Circle cx={139} cy={130} r={1.8} fill={artColors.yellow} />
      <Sparkle cx={124} cy={50} r={5} />
    </>
  ),
};

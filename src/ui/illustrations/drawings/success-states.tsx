import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { MascotFigure } from '../mascot-figure';
import { artColors } from '../palette';
import { Coin, RoundedPath, Sparkle, Star, Stroke } from '../shapes';

/** Pictures for celebrations, in a 200 × 200 view box. */
export const SUCCESS_STATE_DRAWINGS = {
  // Bunting and a medal.
  allDone: (
    <>
      <RoundedPath d="M38 37l16 6-13 13ZM121 49l17-2-6 17Z" fill={artColors.coral} />
      <RoundedPath d="M62 46l17 3-11 15ZM146 43l16-6-3 19Z" fill={artColors.yellow} />
      <RoundedPath d="M91 50h18l-9 16Z" fill={artColors.blue} />
      <Stroke d="M30 31q70 35 140 0" color={artColors.brown} width={2} />
      <MascotFigure
        stage={2}
        mood="cheering"
        transform="translate(84 167) rotate(-4) scale(0.66)"
      />
      <RoundedPath
        d="M132 136l-6 26 8-3 5 6 4-27ZM152 136l6 26-8-3-5 6-4-27Z"
        fill={artColors.coral}
      />
      <Circle cx={142} cy={122} r={21} fill={artColors.yellowDark} />
      <Circle cx={142} cy={122} r={17} fill={artColors.yellow} />
      <Star transform="translate(142 122.5) scale(0.95)" fill={artColors.white} />
      <Sparkle cx={38} cy={112} r={6} />
      <Sparkle cx={168} cy={86} r={4.5} fill={artColors.lilac} />
      <Sparkle cx={52} cy={86} r={3.5} fill={artColors.lilac} />
    </>
  ),
  // A paper plane.
  reportSent: (
    <>
      <MascotFigure
        stage={3}
        mood="cheering"
        transform="translate(70 167) rotate(-4) scale(0.64)"
      />
      <Stroke
        d="M106 150l6-1M120 145l5-4M130 134l2-5M134 121v-5"
        color={artColors.blue}
        width={2.4}
      />
      <RoundedPath d="M130 88l3 18 13-13 26-39Z" fill={artColors.blueDark} />
      <RoundedPath d="M112 78l61-25-12 48-23-10 26-28-35 23Z" fill={artColors.blue} />
      <Sparkle cx={160} cy={132} r={6} />
      <Sparkle cx={120} cy={44} r={4.5} />
    </>
  ),
  // Coins that fall into a piggy bank.
  minutesArrived: (
    <>
      <MascotFigure
        stage={3}
        mood="cheering"
        transform="translate(62 166) rotate(-4) scale(0.58)"
      />
      <Stroke d="M121 152v9M148 152v9" color={artColors.pinkDark} width={10} />
      <Stroke d="M164 132q9 1 7-7" color={artColors.pinkDark} width={2.6} />
      <RoundedPath d="M112 120l-1-13 14 7Z" fill={artColors.pinkDark} />
      <Ellipse cx={134} cy={135} rx={31} ry={25} fill={artColors.pink} />
      <Rect x={96} y={129} width={14} height={16} rx={6} fill={artColors.pinkDark} />
      <Circle cx={117} cy={130} r={2.6} fill={artColors.ink} />
      <Ellipse cx={122} cy={140} rx={4.4} ry={3} fill={artColors.coralLight} />
      <Stroke d="M131 116h13" color={artColors.brownDeep} width={3} />
      <Coin transform="translate(138 95)" />
      <Coin transform="translate(154 68) rotate(20) scale(0.85)" />
      <Coin transform="translate(124 50) rotate(-20) scale(0.75)" />
      <Sparkle cx={170} cy={98} r={4.5} />
      <Sparkle cx={96} cy={34} r={4} fill={artColors.lilac} />
    </>
  ),
  // A crown above the mascot in flower.
  premium: (
    <>
      <MascotFigure stage={4} mood="cheering" transform="translate(100 168) scale(0.64)" />
      <G transform="translate(100 36) rotate(-6)">
        <RoundedPath d="M-18 10-22-11-10-2 0-16 10-2 22-11 18 10Z" fill={artColors.yellow} />
        <Stroke d="M-18 11h36" color={artColors.yellowDark} width={5} />
        <Circle cy={1} r={3.4} fill={artColors.coral} />
      </G>
      <Sparkle cx={40} cy={108} r={8} />
      <Sparkle cx={160} cy={116} r={6} />
      <Sparkle cx={52} cy={58} r={4.5} fill={artColors.lilac} />
      <Sparkle cx={150} cy={54} r={5.5} fill={artColors.lilac} />
      <Sparkle cx={50} cy={140} r={3.5} fill={artColors.lilac} />
      <Sparkle cx={148} cy={146} r={3.5} />
    </>
  ),
};

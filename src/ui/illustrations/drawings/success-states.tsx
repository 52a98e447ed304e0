import { Circle, Ellipse, Rect } from 'react-native-svg';

import { MascotFigure } from '../mascot-figure';
import { artColors } from '../palette';
import { Coin, DotPair, RoundedPath, Sparkle, Star, Stroke } from '../shapes';

/** Pictures for celebrations, in a 200 × 200 view box. */
export const SUCCESS_STATE_DRAWINGS = {
  // Bunting and a medal.
  allDone: (
    <>
      <RoundedPath d="M47 23l15 5-12 13ZM116 32l16-2-6 16Z" fill={artColors.coral} />
      <RoundedPath d="M68 30l16 2-10 14ZM138 28l15-5-3 18Z" fill={artColors.yellow} />
      <RoundedPath d="M92 33h16l-8 15Z" fill={artColors.blue} />
      <Stroke d="M43 19q57 25 114 0" color={artColors.brown} width={2} />
      <MascotFigure
        stage={3}
        mood="cheering"
        transform="translate(76 167) rotate(-4) scale(0.65)"
      />
      <RoundedPath
        d="M134 138l-6 26 8-3 5 6 4-27ZM154 138l6 26-8-3-5 6-4-27Z"
        fill={artColors.coral}
      />
      <Circle cx={144} cy={124} r={21} fill={artColors.yellowDark} />
      <Circle cx={144} cy={124} r={17} fill={artColors.yellow} />
      <Star transform="translate(144 124.5) scale(0.95)" fill={artColors.white} />
      <Sparkle cx={28} cy={124} r={5} />
      <Sparkle cx={164} cy={84} r={5} fill={artColors.lilac} />
      <Sparkle cx={136} cy={70} r={3.5} />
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
      <RoundedPath d="M130 86l3 20 13-14 18-30Z" fill={artColors.blueDark} />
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
  // The mascot in flower, wearing a crown.
  premium: (
    <>
      <MascotFigure stage={4} mood="cheering" transform="translate(100 168) scale(0.78)">
        <RoundedPath d="M61 134 55 106l24 13 21-22 21 22 24-13-6 28Z" fill={artColors.yellow} />
        <Rect x={56} y={127} width={88} height={18} rx={8} fill={artColors.yellowDark} />
        <DotPair cx={100} cy={136} offset={24} rx={4} fill={artColors.blue} />
        <Circle cx={100} cy={136} r={5.5} fill={artColors.coral} />
      </MascotFigure>
      <Sparkle cx={34} cy={108} r={8} />
      <Sparkle cx={166} cy={118} r={6} />
      <Sparkle cx={64} cy={36} r={4.5} fill={artColors.lilac} />
      <Sparkle cx={172} cy={84} r={4} fill={artColors.lilac} />
      <Sparkle cx={48} cy={142} r={3.5} fill={artColors.lilac} />
      <Sparkle cx={134} cy={30} r={4} />
    </>
  ),
};

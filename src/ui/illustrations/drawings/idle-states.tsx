import { Circle, G, Path } from 'react-native-svg';

import { MascotFigure } from '../mascot-figure';
import { artColors } from '../palette';
import { Cloud, Heart, Moon, RoundedPath, Sparkle, Stroke, Sun } from '../shapes';

/** Pictures for times with nothing to do, in a 200 × 200 view box. */
export const IDLE_STATE_DRAWINGS = {
  // The mascot asleep.
  caughtUp: (
    <>
      <MascotFigure stage={3} mood="asleep" transform="translate(100 168) scale(0.76)" />
      <Stroke d="M143 124h7l-7 8h7" color={artColors.purple} width={2.4} />
      <Stroke d="M156 103h11l-11 12h11" color={artColors.purple} width={3} />
    </>
  ),
  // Sunglasses, the sun and a beach ball.
  nothingToday: (
    <>
      <Sun transform="translate(157 76) scale(0.95)" />
      <MascotFigure stage={3} mood="happy" transform="translate(80 167) scale(0.72)">
        <RoundedPath
          d="M77 157h18v4c0 9-18 9-18 0ZM105 157h18v4c0 9-18 9-18 0Z"
          fill={artColors.ink}
        />
        <Stroke d="M67 156l10 1h46l10-1" color={artColors.ink} width={2.4} />
        <Stroke d="M81 163l4-4M109 163l4-4" color={artColors.grey} width={1.6} />
      </MascotFigure>
      <G transform="translate(142 147) rotate(20)">
        <Circle r={19} fill={artColors.white} />
        <Path d="M0-19a19 19 0 0 0 0 38c-11-9-11-29 0-38Z" fill={artColors.coral} />
        <Path d="M0-19a19 19 0 0 1 0 38c11-9 11-29 0-38Z" fill={artColors.blue} />
      </G>
    </>
  ),
  // The moon and stars.
  timerEnded: (
    <>
      <Moon transform="translate(140 62) scale(1.3)" />
      <Sparkle cx={48} cy={62} r={6} />
      <Sparkle cx={104} cy={30} r={4.5} fill={artColors.lilac} />
      <Sparkle cx={168} cy={104} r={4.5} fill={artColors.lilac} />
      <Sparkle cx={32} cy={106} r={3.5} />
      <Cloud transform="translate(140 154) scale(0.85)" fill={artColors.purpleLight} />
      <MascotFigure stage={2} mood="asleep" transform="translate(88 167) scale(0.8)" />
      <Cloud transform="translate(52 161) scale(0.55)" fill={artColors.purpleLight} />
    </>
  ),
  // A picnic blanket and a cup of tea.
  restDay: (
    <>
      <RoundedPath d="M50 152h100l9 18H41Z" fill={artColors.blue} />
      <Stroke
        d="M46 158h108M42 165h116M68 151l-6 20M89 151l-2 20M111 151l2 20M132 151l6 20"
        color={artColors.blueLight}
        width={2}
      />
      <MascotFigure stage={3} mood="asleep" transform="translate(80 164) scale(0.72)" />
      <Stroke d="M145 140c13-2 13 15-1 14" color={artColors.coral} width={4.4} />
      <Path
        d="M118 136q0-3 3-3h23q3 0 3 3v16a12 12 0 0 1-12 12h-5a12 12 0 0 1-12-12Z"
        fill={artColors.coral}
      />
      <Heart transform="translate(132.5 148) scale(0.5)" fill={artColors.cream} />
      <Stroke d="M128 126c-5-6 5-8 0-15M138 126c-5-6 5-8 0-15" color={artColors.grey} width={2.6} />
    </>
  ),
};

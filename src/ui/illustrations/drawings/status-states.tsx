import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MascotFigure } from '../mascot-figure';
import { artColors } from '../palette';
import { Cloud, Heart, RoundedPath, Sparkle, Stroke } from '../shapes';

/** Pictures for locked, waiting and failed states, in a 200 × 200 view box. */
export const STATUS_STATE_DRAWINGS = {
  // A padlock.
  locked: (
    <>
      <MascotFigure stage={3} mood="happy" transform="translate(68 166) scale(0.64)" />
      <Stroke d="M121 118v-14a15 15 0 0 1 30 0v14" color={artColors.grey} width={8} />
      <Rect x={107} y={118} width={58} height={48} rx={11} fill={artColors.yellowDark} />
      <Rect x={107} y={114} width={58} height={47} rx={11} fill={artColors.yellow} />
      <Circle cx={136} cy={133} r={6} fill={artColors.brownDeep} />
      <Stroke d="M136 136v10" color={artColors.brownDeep} width={5} />
      <Sparkle cx={160} cy={70} r={6} />
      <Sparkle cx={134} cy={54} r={4} fill={artColors.lilac} />
    </>
  ),
  // A clock.
  pending: (
    <>
      <MascotFigure stage={2} mood="happy" transform="translate(64 166) scale(0.72)" />
      <Sparkle cx={104} cy={52} r={6} />
      <Sparkle cx={136} cy={58} r={4} fill={artColors.lilac} />
      <Stroke d="M118 152l-6 11M150 152l6 11M134 94v-6" color={artColors.blueDark} width={5} />
      <RoundedPath
        d="M106 100a12 12 0 0 1 17-13ZM162 100a12 12 0 0 0-17-13Z"
        fill={artColors.yellow}
      />
      <Circle cx={134} cy={126} r={33} fill={artColors.blue} />
      <Circle cx={134} cy={126} r={26} fill={artColors.white} />
      <Stroke
        d="M134 104v2M134 146v2M112 126h2M154 126h2"
        color={artColors.creamDark}
        width={2.6}
      />
      <Stroke d="M134 112v14l10 7" color={artColors.slate} width={3.6} />
    </>
  ),
  // A cloud with no signal.
  offline: (
    <>
      <Path
        d="M112 98a17 17 0 0 1-3-33.7 24 24 0 0 1 46-4A19 19 0 0 1 155 98Z"
        fill={artColors.blue}
      />
      <Stroke d="M118 71q15-13 30 0M125 78.5q8-7 16 0" color={artColors.white} width={3.4} />
      <Circle cx={133} cy={86} r={2.8} fill={artColors.white} />
      <Stroke d="M120 59l26 29" color={artColors.blue} width={8} />
      <Stroke d="M120 59l26 29" color={artColors.white} width={3.4} />
      <Cloud transform="translate(146 128) scale(0.65)" fill={artColors.blueLight} />
      <MascotFigure stage={2} mood="curious" transform="translate(72 167) scale(0.76)" />
    </>
  ),
  // An umbrella that keeps off the rain.
  error: (
    <>
      <Cloud transform="translate(146 44) scale(0.7)" fill={artColors.grey} />
      <Stroke
        d="M146 64l-2 6M162 64l-2 6M154 86l-2 6M173 92l-2 6M150 112l-2 6M166 118l-2 6M154 138l-2 6"
        color={artColors.blue}
        width={3}
      />
      <Ellipse cx={146} cy={165} rx={14} ry={3} fill={artColors.blue} />
      <G transform="translate(82 74) rotate(16)">
        <Stroke d="M0-41V86c0 9-12 9-12 0" color={artColors.brown} width={3.4} />
        <Path
          d="M-52 0C-50-24-26-36 0-36S50-24 52 0q-16-10-32 0Q0-10-20 0q-16-10-32 0Z"
          fill={artColors.coral}
        />
        <Path d="M0-36C12-30 19-16 20 0Q0-10-20 0C-19-16-12-30 0-36Z" fill={artColors.cream} />
      </G>
      <MascotFigure stage={1} mood="happy" transform="translate(101 167) scale(0.68)" />
    </>
  ),
  // A signpost.
  notFound: (
    <>
      <MascotFigure stage={3} mood="curious" transform="translate(66 166) scale(0.62)" />
      <Stroke d="M138 62v101" color={artColors.brownDark} width={7} />
      <RoundedPath d="M116 72h42l10 10-10 10h-42Z" fill={artColors.yellow} />
      <RoundedPath d="M160 102h-40l-10 10 10 10h40Z" fill={artColors.blue} />
      <Stroke d="M125 82h28M125 112h26" color={artColors.white} width={3.2} />
      <Path
        d="M138 167c-10 0-15-6-16-15 7 1 11 4 13 8l3-12 4 12c2-4 6-7 12-8-1 9-6 15-16 15Z"
        fill={artColors.green}
      />
    </>
  ),
  // A packed box.
  backup: (
    <>
      <MascotFigure stage={3} mood="happy" transform="translate(138 166) scale(0.6)" />
      <RoundedPath d="M44 122l-3-27 20-2 3 29Z" fill={artColors.blue} />
      <RoundedPath d="M62 122l3-37 28 3-3 34Z" fill={artColors.white} />
      <Stroke d="M71 95l15 1.500M70 103l15 1.5" color={artColors.creamDark} width={2.8} />
      <Rect x={36} y={116} width={68} height={50} rx={5} fill={artColors.tan} />
      <RoundedPath d="M37 116h66l7 13H30Z" fill={artColors.brown} />
      <Rect x={55} y={138} width={30} height={19} rx={4} fill={artColors.cream} />
      <Heart transform="translate(70 147.5) scale(0.5)" fill={artColors.coral} />
      <Stroke d="M70 68V46M61 54l9-9 9 9" color={artColors.green} width={4.4} />
    </>
  ),
  // A shield.
  privacy: (
    <>
      <MascotFigure stage={3} mood="happy" transform="translate(68 166) scale(0.64)" />
      <RoundedPath
        d="M135 84q14 10 32 11v26c0 22-14 35-32 42-18-7-32-20-32-42V95q18-1 32-11Z"
        fill={artColors.blueDark}
      />
      <Path
        d="M135 90q12 8 27 10v21c0 19-12 30-27 36-15-6-27-17-27-36v-21q15-2 27-10Z"
        fill={artColors.blue}
      />
      <Heart transform="translate(135 122) scale(1.25)" fill={artColors.white} />
      <Sparkle cx={156} cy={64} r={6} />
      <Sparkle cx={130} cy={50} r={4} fill={artColors.lilac} />
    </>
  ),
};

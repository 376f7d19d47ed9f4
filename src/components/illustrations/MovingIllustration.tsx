import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes';

const VIEW_BOX = { width: 350, height: 228 };

export const ILLUSTRATION_ASPECT_RATIO = VIEW_BOX.width / VIEW_BOX.height;

interface HouseProps {
  transform: string;
  wallColor: string;
  trimColor: string;
}

/** Drawn with the origin at the middle of its base. */
function House({ transform, wallColor, trimColor }: HouseProps) {
  const { colors } = useTheme();

  return (
    <G transform={transform}>
      <Path
        d="M-60 -88 0 -142 60 -88V-6a6 6 0 0 1-6 6H-54a6 6 0 0 1-6-6Z"
        fill={wallColor}
      />
      <Rect x={27} y={-140} width={14} height={30} rx={3} fill={trimColor} />
      <Path
        d="M-70 -82 0 -144 70 -82"
        fill="none"
        stroke={trimColor}
        strokeWidth={9}
      />
      <Rect
        x={-41}
        y={-63}
        width={34}
        height={34}
        rx={5}
        fill={colors.illustrationWindow}
      />
      <Path d="M-24 -62V-30M-40 -46H-8" stroke={trimColor} strokeWidth={2.5} />
      <Path d="M8 0V-57a6 6 0 0 1 6-6H35a6 6 0 0 1 6 6V0Z" fill={trimColor} />
      <Circle cx={33} cy={-29} r={2.6} fill={colors.illustrationWindow} />
    </G>
  );
}

/** A letter travelling from the old house to the new one. */
export function MovingIllustration({ width }: { width: number }) {
  const { colors, tones } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width / ILLUSTRATION_ASPECT_RATIO}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={226} cy={116} r={108} fill={tones.success.fill} />
          <Path
            d="M62 116C64 46 128 10 200 56"
            fill="none"
            stroke={colors.link}
            strokeWidth={2.5}
            strokeDasharray="0.5 9"
          />
          <House
            transform="translate(60 211) scale(0.55)"
            wallColor={tones.neutral.fill}
            trimColor={colors.secondaryText}
          />
          <House
            transform="translate(228 211)"
            wallColor={colors.accent}
            trimColor={colors.illustrationOutline}
          />
          <Path d="M8 212H343" stroke={colors.border} strokeWidth={3} />
          <G
            transform="translate(121 34) rotate(-12)"
            stroke={colors.illustrationOutline}
            strokeWidth={2.5}
          >
            <Rect
              x={-29}
              y={-20}
              width={58}
              height={40}
              rx={6}
              fill={colors.paper}
            />
            <Path d="M-25 -14 0 5 25 -14" fill="none" />
          </G>
        </G>
      </Svg>
    </View>
  );
}

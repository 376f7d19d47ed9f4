import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row, Touchable, useToastInset } from '../components';
import { useOpenDraft } from '../hooks';
import { radii, spacing, useTheme } from '../themes';
import { getTabListProps } from './tab-roles';
import { TabButton } from './TabButton';
import type { TabParamList } from './types';
import { TAB_BAR_HEIGHT, TAB_BUTTON_OVERHANG } from './useTabBarInset';

const NOTCH_DEPTH = 40;
const NOTCH_HALF_WIDTH = 52;

function createTopEdgePath(width: number): string {
  const center = width / 2;
  return [
    `M0 0.5H${center - NOTCH_HALF_WIDTH}`,
    `C${center - 32} 0.5 ${center - 38} ${NOTCH_DEPTH} ${center} ${NOTCH_DEPTH}`,
    `S${center + 32} 0.5 ${center + NOTCH_HALF_WIDTH} 0.5`,
    `H${width}`,
  ].join('');
}

/** The bar's surface, with a notch in the middle of its top edge. The notch is opaque, so content that scrolls beneath it is hidden. */
function TabBarBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const topEdge = createTopEdgePath(width);

  return (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: colors.background }]}
    >
      <Svg width={width} height={height}>
        <Path d={`${topEdge}V${height}H0Z`} fill={colors.surface} />
        <Path d={topEdge} fill="none" stroke={colors.border} />
      </Svg>
    </View>
  );
}

const BUTTON_SIZE = 60;
/** The window width per tab below which enlarged labels do not fit. */
const MIN_WIDTH_PER_TAB = 95;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openDraft } = useOpenDraft();
  const { width } = useWindowDimensions();
  const height = TAB_BAR_HEIGHT + insets.bottom;
  const middleIndex = state.routes.length / 2;
  useToastInset(height + TAB_BUTTON_OVERHANG);

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      isNarrow={width / state.routes.length < MIN_WIDTH_PER_TAB}
      onPress={() => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (index !== state.index && !event.defaultPrevented) {
          navigation.navigate(route.name, route.params);
        }
      }}
    />
  ));

  // The container includes the button's overhang, so that the whole button receives touches.
  return (
    <View style={styles.container}>
      <TabBarBackground height={height} />
      <View
        {...getTabListProps()}
        style={[styles.tabs, { height, paddingBottom: insets.bottom }]}
      >
        <Row fill align="stretch">
          {tabs.slice(0, middleIndex)}
        </Row>
        <Row fill align="stretch">
          {tabs.slice(middleIndex)}
        </Row>
      </View>
      <Touchable
        role="button"
        aria-label={t('tabs.newRequest')}
        haptic
        onPress={openDraft}
        style={[
          styles.button,
          {
            backgroundColor: colors.accent,
            boxShadow: `0 4px 14px ${colors.accentShadow}`,
          },
        ]}
      >
        <Plus size={28} strokeWidth={2.4} color={colors.onAccent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', bottom: 0, left: 0 },
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: TAB_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: {
    flexDirection: 'row',
    gap: BUTTON_SIZE + spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

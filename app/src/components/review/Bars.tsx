import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useTheme, type ColorName } from '../../constants/theme';
import { Inert } from '../Inert';
import { Text } from '../Text';

export const TOP_MARK = 10;
export const VALUE_ROOM = 16;
const STAGGER_MS = 70;

export interface BarsProps {
  bars: { value: number; color: ColorName }[];
  width: number;
  height: number;
  widest: number;
  /** Charts are drawn one after another, since five at once would stall a slow phone. */
  order: number;
}

/** Bars in equal slots across the width, each with its mark above it. */
export function Bars({ bars, width, height, widest, order }: BarsProps): ReactElement {
  const { colors } = useTheme();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDue(true)), order * STAGGER_MS);
    return () => clearTimeout(timer);
  }, [order]);

  const slot = width / bars.length;
  const barWidth = Math.min(slot - 3, widest);
  const gap = slot - barWidth;
  return (
    <Inert style={[styles.bars, { width, height: height + VALUE_ROOM }]}>
      {due && (
        <BarChart
          data={bars.map(({ value, color }) => ({
            value,
            frontColor: colors[color],
            topLabelComponent: () => (
              <Text
                variant="small"
                weight={color === 'accent' ? '600' : '400'}
                color={color === 'accent' ? 'text' : 'secondary'}
                allowFontScaling={false}
              >
                {value}
              </Text>
            ),
          }))}
          width={width}
          height={height}
          maxValue={TOP_MARK}
          noOfSections={1}
          barWidth={barWidth}
          spacing={gap}
          initialSpacing={gap / 2}
          endSpacing={0}
          minHeight={2}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          yAxisExtraHeight={VALUE_ROOM}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          hideAxesAndRules
          hideYAxisText
          disableScroll
          disablePress
        />
      )}
    </Inert>
  );
}

const styles = StyleSheet.create({ bars: { overflow: 'hidden', pointerEvents: 'none' } });

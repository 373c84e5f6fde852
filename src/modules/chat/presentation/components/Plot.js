import { ScrollView, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { colors, typeScale } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { scaleOf } from '../../domain/chartScale';

const HEIGHT = 160;
const NARROWEST_SLOT = 56;
const DIGIT_WIDTH = 8;

const brief = new Intl.NumberFormat(undefined, { notation: 'compact', maximumSignificantDigits: 4 });

/** The library's own axis has uneven steps and drops decimals, so figures are plotted in whole steps of ours. */
function axisOf({ step, above, below }) {
  const labelAt = (steps) => brief.format(Number(steps) * step);
  const marks = Array.from({ length: above + below + 1 }, (_, index) => labelAt(index - below));
  return {
    maxValue: above,
    noOfSections: above,
    mostNegativeValue: -below,
    noOfSectionsBelowXAxis: below,
    stepValue: 1,
    stepHeight: HEIGHT / (above + below),
    formatYLabel: labelAt,
    yAxisLabelWidth: DIGIT_WIDTH * (1 + Math.max(...marks.map(({ length }) => length))),
    yAxisTextStyle: { ...typeScale.caption, color: colors.soft },
    yAxisThickness: 0,
    xAxisColor: colors.edge,
    xAxisLabelsHeight: 0,
    hideRules: true,
    disablePress: true,
    disableScroll: true,
    endSpacing: 0,
  };
}

function Bars({ series, slot, ...axis }) {
  const barWidth = Math.min(32, (slot - 16) / series.length);
  const gap = slot - barWidth * series.length;
  const data = series[0].values.flatMap((_, place) =>
    series.map(({ values, color }, index) => ({
      value: values[place],
      frontColor: color,
      spacing: index === series.length - 1 ? gap : 0,
    })),
  );
  // In a browser the library applies `initialSpacing` twice, so an unseen bar makes that room.
  const lead = { value: 0, barWidth: gap / 2, spacing: 0, frontColor: colors.transparent };
  return <BarChart {...axis} data={[lead, ...data]} barWidth={barWidth} initialSpacing={0} barBorderRadius={3} />;
}

function Lines({ series, slot, ...axis }) {
  const dataSet = series.map(({ values, color }) => ({
    data: values.map((value) => ({ value })),
    color,
    dataPointsColor: color,
  }));
  return <LineChart {...axis} dataSet={dataSet} spacing={slot} initialSpacing={slot / 2} />;
}

export function Plot({ kind, labels, series, width }) {
  const scale = scaleOf(series.flatMap(({ values }) => values));
  const axis = axisOf(scale);
  const slot = Math.max(NARROWEST_SLOT, Math.floor((width - axis.yAxisLabelWidth) / labels.length));
  const inSteps = series.map(({ color, values }) => ({ color, values: values.map((value) => value / scale.step) }));
  const Marks = kind === 'line' ? Lines : Bars;
  return (
    <ScrollView horizontal tabIndex={0}>
      <View className="overflow-hidden" style={{ width: axis.yAxisLabelWidth + slot * labels.length }}>
        <Marks {...axis} series={inSteps} slot={slot} width={slot * labels.length} />
        <View className="flex-row justify-end">
          {labels.map((label, place) => (
            <Text
              key={place}
              variant="caption"
              tone="soft"
              numberOfLines={2}
              className="px-0.5 text-center"
              style={{ width: slot }}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

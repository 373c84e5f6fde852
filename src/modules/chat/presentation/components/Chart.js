import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { colors, typeScale } from '@/shared/theme';
import { Text } from '@/shared/ui';

const SERIES_COLORS = [colors.cyan, colors.lilac, colors.amber];
const AXIS_WIDTH = 48;
const NARROWEST_SLOT = 64;
const AXIS_TEXT = { ...typeScale.caption, color: colors.soft };

const COMMON = {
  height: 160,
  noOfSections: 4,
  hideRules: true,
  disablePress: true,
  yAxisThickness: 0,
  yAxisLabelWidth: AXIS_WIDTH,
  yAxisTextStyle: AXIS_TEXT,
  xAxisColor: colors.edge,
  xAxisLabelTextStyle: AXIS_TEXT,
  xAxisLabelsAtBottom: true,
  endSpacing: 0,
};

function Bars({ labels, series, slot, width }) {
  const barWidth = Math.min(32, (slot - 16) / series.length);
  const gap = slot - barWidth * series.length;
  const data = labels.flatMap((label, place) =>
    series.map(({ values }, index) => ({
      value: values[place],
      frontColor: SERIES_COLORS[index],
      spacing: index === series.length - 1 ? gap : 0,
      labelComponent: () =>
        index === 0 && (
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            className="text-center"
            style={{ width: slot, maxWidth: slot, marginLeft: series.length > 1 ? -gap / 2 : 0 }}
          >
            {label}
          </Text>
        ),
    })),
  );
  return (
    <BarChart {...COMMON} data={data} width={width} barWidth={barWidth} initialSpacing={gap / 2} barBorderRadius={3} />
  );
}

function Lines({ labels, series, slot, width }) {
  const dataSet = series.map(({ values }, index) => ({
    data: values.map((value, place) => ({ value, label: labels[place] })),
    color: SERIES_COLORS[index],
    dataPointsColor: SERIES_COLORS[index],
  }));
  return <LineChart {...COMMON} dataSet={dataSet} width={width} spacing={slot} initialSpacing={slot / 2} />;
}

/** A chart block. The legend spells its figures out, for screen readers and for labels that the axis cuts short. */
export default function Chart({ chart: { kind, title, labels, series } }) {
  const [width, setWidth] = useState(0);
  const Plot = kind === 'line' ? Lines : Bars;
  return (
    <View
      role="figure"
      aria-label={title}
      className="gap-3"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
    >
      <Text weight="semibold">{title}</Text>
      <View className="min-h-48 overflow-hidden">
        {width > 0 && (
          <Plot labels={labels} series={series} width={width} slot={Math.max(NARROWEST_SLOT, width / labels.length)} />
        )}
      </View>
      {series.map(({ name, values }, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="mt-1 h-2 w-2 rounded-full" style={{ backgroundColor: SERIES_COLORS[index] }} />
          <Text variant="caption" tone="soft" className="flex-1">
            {`${name}: ${labels.map((label, place) => `${label} ${values[place]}`).join(' · ')}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

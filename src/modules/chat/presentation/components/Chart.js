import { useState } from 'react';
import { View } from 'react-native';
import { useLoaded } from '@/shared/hooks/useLoaded';
import { colors } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';

const SERIES_COLORS = [colors.cyan, colors.lilac, colors.amber];

const exact = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 15 });

const loadPlot = () => import('./Plot');

/** A chart block. The legend spells its figures out, for screen readers and for labels that the axis cuts short. */
export function Chart({ chart: { kind, title, labels, series: plain } }) {
  const [width, setWidth] = useState(0);
  const plot = useLoaded('plot', loadPlot);
  const series = plain.map((each, index) => ({ ...each, color: SERIES_COLORS[index] }));
  return (
    <Card role="figure" aria-label={title}>
      <Text weight="semibold">{title}</Text>
      {plot !== null && (
        <View className="min-h-48 overflow-hidden" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {plot && width > 0 && <plot.Plot kind={kind} labels={labels} series={series} width={width} />}
        </View>
      )}
      {series.map(({ name, values, color }) => (
        <View key={color} className="flex-row gap-2">
          <View className="mt-1 h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
          <Text variant="caption" tone="soft" className="flex-1">
            {`${name} · ${labels.map((label, place) => `${label}: ${exact.format(values[place])}`).join(' · ')}`}
          </Text>
        </View>
      ))}
    </Card>
  );
}

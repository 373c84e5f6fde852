import { View } from 'react-native';
import { Text } from '../Text';
import { Inline } from './Inline';
import { Sideways } from './Sideways';

// Chinese, Japanese and Korean characters are twice as wide as Latin ones.
const spanOf = (text) => text.replace(/[\u2e80-\ud7a3\uff00-\uff60]/g, '..').length;

const widthFor = (cells) => Math.min(220, Math.max(64, ...cells.map(({ text }) => spanOf(text) * 8 + 24)));

export function Table({ token: { header, rows, align } }) {
  const widths = header.map((cell, column) => widthFor([cell, ...rows.map((row) => row[column])]));
  return (
    <Sideways>
      <View role="table" className="overflow-hidden rounded-lg border border-white/10">
        {[header, ...rows].map((cells, line) => (
          <View key={line} role="row" className={`flex-row ${line === 0 ? 'bg-white/5' : 'border-t border-white/10'}`}>
            {cells.map((cell, column) => (
              <View
                key={column}
                role={line === 0 ? 'columnheader' : 'cell'}
                className="p-2"
                style={{ width: widths[column] }}
              >
                <Text
                  variant="small"
                  weight={line === 0 ? 'semibold' : 'regular'}
                  style={{ textAlign: align[column] ?? 'left' }}
                >
                  <Inline tokens={cell.tokens} />
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sideways>
  );
}

import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { colors, fonts } from '../theme';
import { Section } from './Card';

const WORDS = { color: colors.ink, fontFamily: fonts.regular, fontSize: 16 };
const BOX = {
  ...WORDS,
  backgroundColor: colors.field,
  ...Platform.select({ web: { height: 48, borderWidth: 0, marginHorizontal: 8 } }),
};
// iOS shows a wheel, here three rows high.
const WHEEL = { ...WORDS, height: 120 };

/** The platform's own picker, for one of `options` of `{value, label}`. */
export function Select({ label, options, value, onChange }) {
  return (
    <Section label={label}>
      <View className="overflow-hidden rounded-xl border border-edge bg-field">
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          // By position, because a browser hands back every value as text.
          onValueChange={(picked, index) => onChange(options[index].value)}
          dropdownIconColor={colors.soft}
          style={BOX}
          itemStyle={WHEEL}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Section>
  );
}

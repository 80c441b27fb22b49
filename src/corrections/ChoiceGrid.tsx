import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunk } from '../common/chunk';
import { sizes, useColors } from '../theme/tokens';
import { speak } from '../theory/spoken';
import { Text, TightText } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Choice = {
  text: string;
  spoken?: string;
  /** Left out for a choice that acts and is gone. */
  chosen?: boolean;
  onPress: () => void;
};

type Props = { label: string; choices: Choice[]; columns: number };

/** Notes or chords in ruled rows, the chosen one inked like the playing block. */
export function ChoiceGrid({ label, choices, columns }: Props): ReactElement {
  const colors = useColors();
  const isRadio = choices.some(({ chosen }) => chosen !== undefined);
  return (
    <View
      role={isRadio ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {chunk(choices, columns).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ text, spoken, chosen, onPress }, index) => (
            <Touchable
              key={index}
              role={isRadio ? 'radio' : 'button'}
              aria-checked={chosen}
              aria-label={spoken ?? speak(text)}
              onPress={onPress}
              style={[
                styles.cell,
                { borderColor: colors.rule },
                chosen && { backgroundColor: colors.ink },
              ]}
            >
              <TightText>
                <Text
                  variant="name"
                  tone={chosen ? 'paper' : 'ink'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {text}
                </Text>
              </TightText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Neighbours overlap by a hairline, so that they share one rule. */
const styles = StyleSheet.create({
  grid: { paddingTop: sizes.hairline, paddingLeft: sizes.hairline },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    marginTop: -sizes.hairline,
    marginLeft: -sizes.hairline,
    borderWidth: sizes.hairline,
  },
});

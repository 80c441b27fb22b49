import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useColors } from '../theme/tokens';
import { MenuRow } from './MenuRow';

type Props = {
  label: string;
  detail?: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
};

export function SwitchRow({ on, onChange, ...rest }: Props): ReactElement {
  const colors = useColors();
  const ink = rest.disabled ? colors.ghost : colors.ink;
  return (
    <MenuRow
      {...rest}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View
          style={[
            styles.track,
            { borderColor: ink },
            on && [styles.trackOn, { backgroundColor: ink }],
          ]}
        >
          <View
            style={[styles.knob, { backgroundColor: on ? colors.paper : ink }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 40, padding: 3, borderWidth: sizes.hairline },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 14, height: 14 },
});

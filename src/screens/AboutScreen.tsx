import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { displayName, version } from '../../app.json';
import { AboutSection } from '../about/AboutSection';
import { CREDIT_GROUPS } from '../about/credits';
import type { ScreenProps } from '../app/routes';
import { spacing } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScrollView>
        <View style={styles.masthead}>
          <Text variant="display">{displayName}</Text>
          <Text variant="figure" tone="pencil">
            Version {version}
          </Text>
        </View>

        <AboutSection title="Privacy">
          <Text>
            Your music is analysed on this device and never uploaded. There are
            no accounts, ads, tracking or subscriptions.
          </Text>
          <Text>
            Songs stay in the app’s own storage, which your device’s backups may
            include.
          </Text>
        </AboutSection>

        {CREDIT_GROUPS.map(({ title, credits }) => (
          <AboutSection key={title} title={title}>
            {credits.map(({ name, makers, licence }) => (
              <View key={name} accessible>
                <Text>{name}</Text>
                <Text variant="caption" tone="pencil">
                  {makers} · {licence}
                </Text>
              </View>
            ))}
          </AboutSection>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: spacing.sm, paddingVertical: spacing.lg },
});

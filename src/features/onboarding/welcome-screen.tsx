import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/ui/components/button';
import { IconTile } from '@/ui/components/icon-tile';
import { Text } from '@/ui/components/text';
import { WelcomeScene } from '@/ui/illustrations/welcome-scene';
import { CONTENT_STYLE, useBottomInset, useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { EnterView } from '@/ui/motion/enter-view';
import { createStyles } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

const TEXT_AND_BUTTONS_HEIGHT = 410;
const MIN_SCENE_HEIGHT = 160;

const BENEFITS = [
  { icon: CheckCircleIcon, tint: 'green', text: 'Kids tell you what they’ve done' },
  { icon: TimerIcon, tint: 'yellow', text: 'You turn it into minutes or treats' },
  { icon: ShieldCheckIcon, tint: 'blue', text: 'No account. It all stays on this device' },
] as const;

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { isNarrow } = useScreenSize();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false}>
        <View style={styles.scene}>
          <WelcomeScene
            height={Math.max(MIN_SCENE_HEIGHT, height - TEXT_AND_BUTTONS_HEIGHT - bottomInset)}
          />
        </View>
        <EnterView style={styles.content}>
          <Column gap="xxs">
            <Text variant="overline" color="textSecondary">
              Pocket Thyme
            </Text>
            <Text variant={isNarrow ? 'headline' : 'title'} role="heading">
              Small jobs grow into screen time
            </Text>
          </Column>
          {BENEFITS.map(({ icon, tint, text }) => (
            <Row key={text} gap="sm">
              <IconTile icon={icon} tint={tint} size={38} />
              <Text>{text}</Text>
            </Row>
          ))}
        </EnterView>
      </ScrollView>
      <Column style={[CONTENT_STYLE, { paddingBottom: bottomInset }]}>
        <Button label="Set up our family" onPress={() => router.navigate('/onboarding/setup')} />
        <Button
          label="Restore a backup"
          variant="plain"
          onPress={() => router.navigate('/onboarding/restore')}
        />
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scene: { borderBottomLeftRadius: 36, borderBottomRightRadius: 36, overflow: 'hidden' },
  content: { ...CONTENT_STYLE, gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
}));

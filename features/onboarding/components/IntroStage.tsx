import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { OfficialSiteBanner } from '@/features/official-links';
import { AppText } from '@/shared/components/AppText';
import { Landscape, type SceneName } from '@/shared/components/artwork/Landscape';
import { Mark } from '@/shared/components/artwork/Mark';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface IntroCard {
  scene: SceneName;
  title: string;
  message: string;
}

const CARDS = [
  {
    scene: 'home',
    title: 'A bushfire plan in about 15 minutes',
    message: 'Decide when to leave, where to go and what to take, before you need to.',
  },
  {
    scene: 'leaving',
    title: 'Your whole family knows what to do',
    message: 'Send the plan to your family, put it on the fridge, and get reminders each season.',
  },
  {
    scene: 'offline',
    title: 'Ready on the day, even with no signal',
    message: 'Your plan stays on your phone. It’s one tap away, in large type.',
  },
] as const satisfies IntroCard[];

const ARTWORK_HEIGHT_FRACTION = 0.46;

export function IntroStage({ onDone }: { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [cardIndex, setCardIndex] = useState(0);
  const card = CARDS[cardIndex] ?? CARDS[0];

  function showNextCard(): void {
    if (cardIndex === CARDS.length - 1) onDone();
    else setCardIndex(cardIndex + 1);
  }

  const swipe = Gesture.Race(
    Gesture.Fling().direction(Directions.LEFT).runOnJS(true).onStart(showNextCard),
    Gesture.Fling()
      .direction(Directions.RIGHT)
      .runOnJS(true)
      .onStart(() => setCardIndex(Math.max(cardIndex - 1, 0))),
  );

  const footer = (
    <View style={styles.footer}>
      <View
        accessible
        role="img"
        aria-label={`Page ${cardIndex + 1} of ${CARDS.length}`}
        style={styles.dots}
      >
        {CARDS.map(({ scene }) => (
          <View key={scene} style={[styles.dot, scene === card.scene && styles.currentDot]} />
        ))}
      </View>
      <Button label="Skip" variant="text" size="small" onPress={onDone} />
      <Button label="Next" trailingIcon="arrow-right" onPress={showNextCard} />
    </View>
  );

  return (
    <Screen isUnderStatusBar footer={footer}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} aria-live="polite" style={styles.card}>
          <Landscape
            scene={card.scene}
            style={[styles.artwork, { height: windowHeight * ARTWORK_HEIGHT_FRACTION }]}
          />
          <View style={styles.brand}>
            <Mark />
            <AppText variant="heading">Saltbush</AppText>
          </View>
          <AppText variant="display" headingLevel={1}>
            {card.title}
          </AppText>
          <AppText variant="lead" color="textSecondary">
            {card.message}
          </AppText>
        </View>
      </GestureDetector>
      <OfficialSiteBanner title="Saltbush gives no warnings" />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  artwork: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  dots: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));

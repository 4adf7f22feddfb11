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
import { useIsLargeText } from '@/shared/hooks/useTextStyle';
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

/** The artwork takes the height that the text and the footer leave, within these bounds. */
const TEXT_AND_FOOTER_HEIGHT = 456;
const MIN_ARTWORK_HEIGHT = 180;
const MAX_ARTWORK_HEIGHT = 440;

export function IntroStage({ onDone }: { onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [cardIndex, setCardIndex] = useState(0);
  const isLargeText = useIsLargeText();
  const card = CARDS[cardIndex] ?? CARDS[0];
  const freeHeight = isLargeText ? 0 : windowHeight - TEXT_AND_FOOTER_HEIGHT;
  const artworkHeight = Math.min(Math.max(freeHeight, MIN_ARTWORK_HEIGHT), MAX_ARTWORK_HEIGHT);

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
      {!isLargeText && <PageDots currentIndex={cardIndex} />}
      <Button label="Skip" variant="text" size="small" onPress={onDone} />
      <Button label="Next" trailingIcon="arrow-right" onPress={showNextCard} />
    </View>
  );

  return (
    <Screen isUnderStatusBar footer={footer}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} aria-live="polite" style={styles.card}>
          <Landscape scene={card.scene} style={[styles.artwork, { height: artworkHeight }]} />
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

function PageDots({ currentIndex }: { currentIndex: number }): ReactElement {
  const styles = useStyles();
  const label = `Page ${currentIndex + 1} of ${CARDS.length}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {CARDS.map(({ scene }, index) => (
        <View key={scene} style={[styles.dot, index === currentIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  artwork: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  dots: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));

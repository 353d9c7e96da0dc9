import { palettes, radius, size, space, typeScale } from '@spinehound/tokens';
import { useEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

interface Playback {
  durationSeconds: number;
  onEnd: (isFinished: boolean) => void;
}

const usePlayback = create<{ playback?: Playback }>(() => ({}));

/** Shows the sample ad, and resolves to whether it was watched to the end. */
export async function playSampleAd(durationSeconds: number): Promise<boolean> {
  const isFinished = await new Promise<boolean>((onEnd) =>
    usePlayback.setState({ playback: { durationSeconds, onEnd } }),
  );
  usePlayback.setState({ playback: undefined });
  return isFinished;
}

function SampleAd({ durationSeconds, onEnd }: Playback) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    if (remainingSeconds <= 0) return onEnd(true);
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds, onEnd]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.ad]}>
      <Text style={styles.caption}>Sample ad</Text>
      <Text style={styles.headline}>There is always room for one more book.</Text>
      <Text style={styles.caption}>Reward in {remainingSeconds} s</Text>
      <Pressable role="button" onPress={() => onEnd(false)} style={styles.button}>
        <Text style={styles.buttonLabel}>Close ad</Text>
      </Pressable>
    </View>
  );
}

export function AdOverlay() {
  const { playback } = usePlayback();
  if (!playback) return null;
  const ad = <SampleAd {...playback} />;
  // iOS cannot present a second modal from the root while the Limit sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{ad}</FullWindowOverlay>;
  return (
    <Modal aria-label="Sample ad" onRequestClose={() => playback.onEnd(false)}>
      {ad}
    </Modal>
  );
}

const { info: background, background: foreground } = palettes.light;

const styles = StyleSheet.create({
  ad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xxl,
    backgroundColor: background,
  },
  caption: { ...typeScale.caption, color: foreground },
  headline: { ...typeScale.title, color: foreground, textAlign: 'center' },
  button: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderColor: foreground,
    borderRadius: radius.pill,
  },
  buttonLabel: { ...typeScale.strong, color: foreground },
});

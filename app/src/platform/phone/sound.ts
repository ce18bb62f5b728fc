import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chime from '../../../assets/alert.wav';

export function createSound(): () => void {
  let player: AudioPlayer | undefined;
  const play = async (): Promise<void> => {
    // Spoken directions and the radio go on under it.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    player ??= createAudioPlayer(chime);
    await player.seekTo(0);
    player.play();
  };
  // During a call the system refuses. The banner still shows.
  return () => void play().catch(() => undefined);
}

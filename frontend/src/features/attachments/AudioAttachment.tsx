import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { IconButton } from '@/components/Button';
import { formatClock } from '@/i18n/time';
import { FileCard } from './FileCard';
import { useT } from './i18n';

export default function AudioAttachment({ name, uri }: { name: string; uri: string }) {
  const t = useT();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const toggle = async () => {
    if (playing) return player.pause();
    if (duration > 0 && currentTime >= duration) await player.seekTo(0);
    player.play();
  };
  const times = [currentTime, duration].filter(Number.isFinite).map(formatClock);
  return (
    <FileCard
      name={name}
      detail={times.join(' / ')}
      leading={
        <IconButton
          icon={playing ? Pause : Play}
          label={t(playing ? 'pause' : 'play', { name })}
          onPress={() => void toggle()}
        />
      }
    />
  );
}

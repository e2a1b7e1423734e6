import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import { VideoControls } from '@/components/media/video-controls';
import { VideoFrame } from '@/components/media/video-frame';
import { useVideoSource } from '@/hooks/use-video-source';

/** Plays a stored video (mediaKey) or a local file (uri). It is 16:9, or taller when `style` gives it more height. */
export function VideoPlayer({ style, ...props }) {
  // A mounted native player takes over the iOS audio session, which breaks recording on other screens.
  const isFocused = useIsFocused();

  return (
    <View style={style}>
      {isFocused ? (
        <FocusedPlayer key={props.uri ?? props.mediaKey} {...props} />
      ) : (
        <>
          <VideoFrame posterKey={props.posterKey} style={styles.frame} />
          <VideoControls durationSec={null} isPaused positionSec={0} />
        </>
      )}
    </View>
  );
}

function FocusedPlayer({ isLooping = false, mediaKey, posterKey, shouldAutoplay = true, uri }) {
  const source = useVideoSource(uri ? { localUri: uri } : { mediaKey });
  const videoRef = useRef(null);
  const [isPaused, setIsPaused] = useState(!shouldAutoplay);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  function seekTo(nextPositionSec) {
    videoRef.current?.seek(nextPositionSec);
    setPositionSec(nextPositionSec);
  }

  function rewindVideo() {
    setIsPaused(true);
    seekTo(0);
  }

  return (
    <>
      <VideoFrame posterKey={posterKey} source={source} style={styles.frame}>
        <Video
          ref={videoRef}
          {...source.videoProps}
          // The iOS full-screen player has controls of its own.
          controls={isFullScreen ? Platform.OS === 'android' : null}
          ignoreSilentSwitch="ignore"
          paused={isPaused || !source.isLoaded}
          repeat={isLooping}
          style={StyleSheet.absoluteFill}
          testID="video"
          onEnd={isLooping ? undefined : rewindVideo}
          onFullscreenPlayerDidDismiss={() => setIsFullScreen(false)}
          onFullscreenPlayerWillPresent={() => setIsFullScreen(true)}
          onProgress={({ currentTime }) => setPositionSec(currentTime)}
        />
      </VideoFrame>
      <VideoControls
        durationSec={source.durationSec}
        isPaused={isPaused || !source.isLoaded}
        positionSec={source.isLoaded ? positionSec : 0}
        onFullScreen={() => videoRef.current.presentFullscreenPlayer()}
        onSeek={seekTo}
        onTogglePause={() => setIsPaused(!isPaused)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useSelector } from 'react-redux';

import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { VideoFrame } from '@/components/media/video-frame';
import { MOVEMENT_SEC } from '@/exercises/guided-timing';
import { useVideoSource } from '@/hooks/use-video-source';
import { selectExercise } from '@/store/exercises-slice';

const START_POSE = { isMoving: false, positionSec: 0 };
const PLAYBACK_BY_PHASE = {
  hold: { isMoving: false, positionSec: MOVEMENT_SEC },
  move: { isMoving: true, positionSec: 0 },
  return: { isMoving: true, positionSec: MOVEMENT_SEC },
};

export function GuidedClip({ exerciseId, status, step }) {
  const isFocused = useIsFocused();
  const exercise = useSelector((state) => selectExercise(state, exerciseId));

  return exercise?.videoKey && isFocused ? (
    <ClipPlayer key={exercise.videoKey} exercise={exercise} status={status} step={step} />
  ) : (
    <ExercisePicture exerciseId={exerciseId} size="banner" />
  );
}

// A clip as long as one rep has its end pose halfway, and follows the count. Any other video loops on its own.
function ClipPlayer({ exercise, status, step }) {
  const source = useVideoSource({ mediaKey: exercise.videoKey });
  const videoRef = useRef(null);
  const isSynchronized = status !== 'waiting' && Math.round(source.durationSec) === 2 * MOVEMENT_SEC;
  const { isMoving, positionSec } = PLAYBACK_BY_PHASE[step.phase] ?? START_POSE;

  useEffect(() => {
    if (isSynchronized) {
      videoRef.current?.seek(positionSec);
    }
  }, [isSynchronized, positionSec]);

  // The count needs no video, and the screen already shows the offline banner.
  if (source.isOffline) {
    return <ExercisePicture exerciseId={exercise.id} size="banner" />;
  }

  return (
    <VideoFrame posterKey={exercise.posterKey} source={source}>
      <Video
        ref={videoRef}
        {...source.videoProps}
        disableFocus
        mixWithOthers="mix"
        muted
        paused={!source.isLoaded || status === 'paused' || (isSynchronized && !isMoving)}
        repeat
        style={StyleSheet.absoluteFill}
        testID="guided-video"
      />
    </VideoFrame>
  );
}
